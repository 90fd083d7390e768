export { PersonDetail as default } from "@nhip/app/screens/people/PersonDetail";
