export { PeopleWeek as default } from "@nhip/app/screens/work/PeopleWeek";
