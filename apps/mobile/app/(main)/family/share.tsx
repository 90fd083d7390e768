export { ShareWeek as default } from "@nhip/app/screens/family/ShareWeek";
