export { Guides as default } from "@nhip/app/screens/admin/Guides";
