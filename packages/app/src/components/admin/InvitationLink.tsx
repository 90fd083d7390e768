import type { Company, InvitationLink as Link, Member } from "@nhip/shared/api/accounts";
import type { ReactNode } from "react";
import { api } from "../../state/session";
import { t } from "../../strings/admin";
import { useAnswer } from "../account/useAnswer";
import { Skeleton } from "../kit/Skeleton";
import { ServerFailure } from "../records/ServerFailure";
import { LinkCard } from "./LinkCard";

export function makeInvitationLink({ id }: Member): Promise<Link> {
  return api().post(`/members/${id}/invitation-link`);
}

/** The server keeps no link in a form that could be shown again, so each showing makes one. */
export function InvitationLink({
  member,
  company,
}: {
  member: Member;
  company: Company;
}): ReactNode {
  const { value: link, error, retry } = useAnswer(() => makeInvitationLink(member));
  if (!link) return error ? <ServerFailure error={error} retry={retry} /> : <Skeleton cards={3} />;
  const message = t("inviteMessage", { name: member.name, company: company.name, url: link.url });
  return <LinkCard link={link} message={message} />;
}
