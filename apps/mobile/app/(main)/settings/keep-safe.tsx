export { KeepSafe as default } from "@nhip/app/screens/backup/KeepSafe";
