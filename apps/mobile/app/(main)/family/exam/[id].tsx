export { ExamDetail as default } from "@nhip/app/screens/family/ExamDetail";
