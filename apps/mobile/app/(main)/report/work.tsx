export { ReportedWork as default } from "@nhip/app/screens/report/ReportedWork";
