export { Rescue as default } from "@nhip/app/screens/backup/Rescue";
