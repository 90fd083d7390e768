export { RecordForm as default } from "@nhip/app/screens/company/RecordForm";
