export { GuideForm as default } from "@nhip/app/screens/admin/GuideForm";
