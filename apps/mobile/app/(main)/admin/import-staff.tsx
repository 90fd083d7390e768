export { ImportStaff as default } from "@nhip/app/screens/admin/ImportStaff";
