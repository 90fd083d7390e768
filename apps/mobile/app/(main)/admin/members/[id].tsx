export { MemberDetail as default } from "@nhip/app/screens/admin/MemberDetail";
