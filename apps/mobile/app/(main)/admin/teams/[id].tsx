export { TeamForm as default } from "@nhip/app/screens/admin/NameForms";
