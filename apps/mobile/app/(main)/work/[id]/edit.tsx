export { EditTask as default } from "@nhip/app/screens/work/EditTask";
