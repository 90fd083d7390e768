export { ClassDetail as default } from "@nhip/app/screens/family/ClassDetail";
