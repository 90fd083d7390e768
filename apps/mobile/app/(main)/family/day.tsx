export { MyDay as default } from "@nhip/app/screens/family/MyDay";
