export { Symbiosis as default } from "@nhip/app/screens/company/Symbiosis";
