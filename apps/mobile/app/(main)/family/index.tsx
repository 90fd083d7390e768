export { FamilyCalendar as default } from "@nhip/app/screens/family/FamilyCalendar";
