import { withHandovers } from "@nhip/shared/family/lessons";
import type { Family } from "@nhip/shared/family/memberDay";
import type { Loading } from "../../components/records/RecordList";
import { useRecords } from "../records";
import { appointments, classes, exams, familyMembers, handovers } from "./records";

export type LoadedFamily = Family & Loading;

export function useFamily(): LoadedFamily {
  const members = useRecords(familyMembers);
  const sessions = useRecords(classes);
  const papers = useRecords(exams);
  const booked = useRecords(appointments);
  const handedOver = useRecords(handovers);
  const sources = [members, sessions, papers, booked, handedOver];
  const statuses = sources.map(({ status }) => status);
  return {
    members: withHandovers(members.records, handedOver.records).sort((a, b) =>
      a.name.localeCompare(b.name, "vi"),
    ),
    classes: sessions.records,
    exams: papers.records,
    appointments: booked.records,
    status: (["failed", "loading"] as const).find((each) => statuses.includes(each)) ?? "ready",
    retry: () => sources.forEach(({ retry }) => retry()),
  };
}
