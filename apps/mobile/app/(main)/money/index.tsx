export { Money as default } from "@nhip/app/screens/money/Money";
