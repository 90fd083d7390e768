export { PeriodsForm as default } from "@nhip/app/screens/family/PeriodsForm";
