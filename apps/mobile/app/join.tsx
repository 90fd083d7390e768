export { Join as default } from "@nhip/app/screens/household/Join";
