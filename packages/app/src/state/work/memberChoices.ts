import type { Member } from "@nhip/shared/api/accounts";
import { t } from "../../strings/moveIn";
import { companyRecords, memberRecords, useRecords } from "../records";
import { useNames } from "./names";

export interface MemberChoice {
  value: string;
  label: string;
  hint?: string;
}

/** Words a user as a choice. Namesakes are told apart by their team, or else by part of their login. */
export function useMemberChoice(companyId?: string): (userId: string) => MemberChoice {
  const { memberName } = useNames();
  const teams = useRecords(companyRecords("teams")).records;
  const byId = new Map<string, Member>();
  for (const member of useRecords(memberRecords).records)
    if (member.companyId === (companyId ?? member.companyId)) byId.set(member.userId, member);
  const byName = new Map<string, Member[]>();
  for (const member of byId.values())
    byName.set(member.name, [...(byName.get(member.name) ?? []), member]);

  return (userId) => {
    const name = memberName(userId);
    const member = byId.get(userId);
    if (!member) return { value: userId, label: name };
    const teamOf = ({ teamId }: Member): string | undefined =>
      teams.find(({ id }) => id === teamId)?.name;
    const namesakes = byName.get(member.name)!.filter((other) => other !== member);
    const team = teamOf(member);
    const mark =
      team && namesakes.every((other) => teamOf(other) !== team) ? team : member.loginHint;
    return {
      value: userId,
      label: namesakes.length > 0 && mark ? `${name} (${mark})` : name,
      hint: member.joined ? undefined : t("notJoined"),
    };
  };
}
