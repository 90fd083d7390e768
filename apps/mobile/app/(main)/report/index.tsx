export { ProgressReport as default } from "@nhip/app/screens/report/ProgressReport";
