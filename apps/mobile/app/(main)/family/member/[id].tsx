export { MemberDetail as default } from "@nhip/app/screens/family/MemberDetail";
