export { EventForm as default } from "@nhip/app/screens/events/EventForm";
