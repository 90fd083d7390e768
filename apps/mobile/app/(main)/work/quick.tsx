export { QuickTasks as default } from "@nhip/app/screens/work/QuickTasks";
