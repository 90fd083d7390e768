export { Admin as default } from "@nhip/app/screens/admin/Admin";
