export { ImportPeople as default } from "@nhip/app/screens/people/ImportPeople";
