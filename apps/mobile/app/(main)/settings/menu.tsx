export { Menu as default } from "@nhip/app/screens/settings/Menu";
