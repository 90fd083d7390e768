export { Backup as default } from "@nhip/app/screens/backup/Backup";
