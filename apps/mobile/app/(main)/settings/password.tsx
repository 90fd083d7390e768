export { Password as default } from "@nhip/app/screens/settings/Password";
