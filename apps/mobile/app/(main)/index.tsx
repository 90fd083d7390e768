export { Home as default } from "@nhip/app/screens/home/Home";
