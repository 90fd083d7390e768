export { Accept as default } from "@nhip/app/screens/account/Accept";
