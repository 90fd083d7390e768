import {
  classDefinition,
  examDefinition,
  familyMemberDefinition,
} from "@nhip/shared/family/records";
import { personalRecords } from "../records";

export const familyMembers = personalRecords(familyMemberDefinition);
export const classes = personalRecords(classDefinition);
export const exams = personalRecords(examDefinition);
