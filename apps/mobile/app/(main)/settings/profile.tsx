export { Profile as default } from "@nhip/app/screens/settings/Profile";
