export { Sync as default } from "@nhip/app/screens/sync/Sync";
