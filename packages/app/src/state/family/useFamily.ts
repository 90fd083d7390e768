import type { Family } from "@nhip/shared/family/memberDay";
import type { Loading } from "../../components/records/RecordList";
import { useRecords } from "../records";
import { classes, exams, familyMembers } from "./records";

export type LoadedFamily = Family & Loading;

export function useFamily(): LoadedFamily {
  const members = useRecords(familyMembers);
  const sessions = useRecords(classes);
  const papers = useRecords(exams);
  const sources = [members, sessions, papers];
  const statuses = sources.map(({ status }) => status);
  return {
    members: [...members.records].sort((a, b) => a.name.localeCompare(b.name, "vi")),
    classes: sessions.records,
    exams: papers.records,
    status: (["failed", "loading"] as const).find((each) => statuses.includes(each)) ?? "ready",
    retry: () => sources.forEach(({ retry }) => retry()),
  };
}
