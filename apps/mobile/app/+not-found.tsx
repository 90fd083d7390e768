export { NotFound as default } from "@nhip/app/screens/NotFound";
