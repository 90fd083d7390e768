export { Sharing as default } from "@nhip/app/screens/household/Sharing";
