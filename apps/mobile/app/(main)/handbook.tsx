export { InternalHandbook as default } from "@nhip/app/screens/company/InternalHandbook";
