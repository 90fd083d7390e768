export { Teams as default } from "@nhip/app/screens/admin/NameList";
