export { Guide as default } from "@nhip/app/screens/Guide";
