export { Opportunities as default } from "@nhip/app/screens/company/Opportunities";
