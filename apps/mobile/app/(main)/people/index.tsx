export { Network as default } from "@nhip/app/screens/people/Network";
