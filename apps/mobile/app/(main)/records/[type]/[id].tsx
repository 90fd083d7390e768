export { RecordDetail as default } from "@nhip/app/screens/company/RecordDetail";
