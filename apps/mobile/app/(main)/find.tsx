export { FindSomeone as default } from "@nhip/app/screens/people/FindSomeone";
