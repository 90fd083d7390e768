export { ImportTasks as default } from "@nhip/app/screens/admin/ImportTasks";
