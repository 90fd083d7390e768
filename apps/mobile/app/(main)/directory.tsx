export { Directory as default } from "@nhip/app/screens/company/Directory";
