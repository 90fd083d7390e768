export { AppointmentDetail as default } from "@nhip/app/screens/family/AppointmentDetail";
