export { Maintenance as default } from "@nhip/app/screens/company/Maintenance";
