export { SpecialisedHandbook as default } from "@nhip/app/screens/company/SpecialisedHandbook";
