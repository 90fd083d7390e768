export { NewTask as default } from "@nhip/app/screens/work/NewTask";
