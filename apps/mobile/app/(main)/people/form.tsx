export { PersonForm as default } from "@nhip/app/screens/people/PersonForm";
