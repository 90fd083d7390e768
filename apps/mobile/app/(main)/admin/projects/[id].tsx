export { ProjectForm as default } from "@nhip/app/screens/admin/ProjectForm";
