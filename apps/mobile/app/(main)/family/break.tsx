export { BreakForm as default } from "@nhip/app/screens/family/BreakForm";
