import { withHandovers } from "@nhip/shared/family/lessons";
import type { Family } from "@nhip/shared/family/memberDay";
import {
  appointmentDefinition,
  classDefinition,
  examDefinition,
  familyMemberDefinition,
  handoverDefinition,
  myRoleDefinition,
} from "@nhip/shared/family/records";
import { personalRecords } from "../records";

export const familyMembers = personalRecords(familyMemberDefinition);
export const classes = personalRecords(classDefinition);
export const exams = personalRecords(examDefinition);
export const appointments = personalRecords(appointmentDefinition);
export const handovers = personalRecords(handoverDefinition);
export const myRole = personalRecords(myRoleDefinition);

/** Every kind whose records belong to one member. */
export const MEMBERS_RECORDS = [classes, exams, appointments, handovers];

export async function loadFamily(): Promise<Family> {
  return {
    members: withHandovers(await familyMembers.load(), await handovers.load()),
    classes: await classes.load(),
    exams: await exams.load(),
    appointments: await appointments.load(),
  };
}
