export { TaskDetail as default } from "@nhip/app/screens/work/TaskDetail";
