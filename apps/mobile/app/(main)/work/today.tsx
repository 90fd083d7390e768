export { Today as default } from "@nhip/app/screens/work/Today";
