export { HandOutLinks as default } from "@nhip/app/screens/admin/HandOutLinks";
