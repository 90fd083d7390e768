export { ExamForm as default } from "@nhip/app/screens/family/ExamForm";
