export { Events as default } from "@nhip/app/screens/events/Events";
