export { Companies as default } from "@nhip/app/screens/admin/Companies";
