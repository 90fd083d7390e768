export { SignIns as default } from "@nhip/app/screens/settings/SignIns";
