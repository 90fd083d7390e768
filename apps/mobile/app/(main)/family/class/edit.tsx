export { ClassForm as default } from "@nhip/app/screens/family/ClassForm";
