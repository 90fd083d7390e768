export { EventDetail as default } from "@nhip/app/screens/events/EventDetail";
