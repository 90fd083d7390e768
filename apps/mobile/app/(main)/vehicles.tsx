export { Vehicles as default } from "@nhip/app/screens/company/Vehicles";
