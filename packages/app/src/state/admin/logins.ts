import type { Member, MemberLogin } from "@nhip/shared/api/accounts";
import type { Page } from "@nhip/shared/api/sync";
import { loginText } from "@nhip/shared/spellings";
import { useServerData } from "../../hooks/useServerData";
import { joinFacts } from "../../ui/joinFacts";

/** A member's phone and email, which only admins are told. Offline, the hint that all can see. */
export function useLogins(companyId: string): (member: Member) => string {
  const { data } = useServerData<Page<MemberLogin>>(`/member-logins?companyId=${companyId}`);
  const logins = new Map(data?.items.map((login) => [login.id, login]));
  return ({ id, loginHint }) => {
    const login = logins.get(id);
    return login
      ? joinFacts(login.phone && loginText(login.phone), login.email)
      : (loginHint ?? "");
  };
}
