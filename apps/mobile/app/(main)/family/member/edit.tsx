export { MemberForm as default } from "@nhip/app/screens/family/MemberForm";
