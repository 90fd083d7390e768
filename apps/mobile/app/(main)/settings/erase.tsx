export { EraseDevice as default } from "@nhip/app/screens/settings/EraseDevice";
