export { TaskTypeForm as default } from "@nhip/app/screens/admin/NameForms";
