export { Attention as default } from "@nhip/app/screens/work/Attention";
