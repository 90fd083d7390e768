export { Invite as default } from "@nhip/app/screens/admin/Invite";
