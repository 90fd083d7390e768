export { Restore as default } from "@nhip/app/screens/backup/Restore";
