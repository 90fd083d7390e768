export { DeleteAccount as default } from "@nhip/app/screens/settings/DeleteAccount";
