export { AppointmentForm as default } from "@nhip/app/screens/family/AppointmentForm";
