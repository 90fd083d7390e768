export { Setup as default } from "@nhip/app/screens/account/Setup";
