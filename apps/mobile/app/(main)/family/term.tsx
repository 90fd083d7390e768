export { CopyTerm as default } from "@nhip/app/screens/family/CopyTerm";
