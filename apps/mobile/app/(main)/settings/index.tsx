export { Settings as default } from "@nhip/app/screens/settings/Settings";
