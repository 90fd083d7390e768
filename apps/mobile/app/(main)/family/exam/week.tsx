export { ExamWeekForm as default } from "@nhip/app/screens/family/ExamWeekForm";
