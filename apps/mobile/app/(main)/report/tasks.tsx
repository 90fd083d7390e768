export { FigureTasks as default } from "@nhip/app/screens/report/FigureTasks";
