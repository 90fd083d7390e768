export { Scripts as default } from "@nhip/app/screens/company/Scripts";
