export { CompanyForm as default } from "@nhip/app/screens/admin/CompanyForm";
