export { Members as default } from "@nhip/app/screens/admin/Members";
