export { TaskTypes as default } from "@nhip/app/screens/admin/NameList";
