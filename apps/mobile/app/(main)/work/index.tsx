export { Work as default } from "@nhip/app/screens/work/Work";
