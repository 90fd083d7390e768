import type { Invitation, Member } from "@nhip/shared/api/accounts";
import type { Page as Listed } from "@nhip/shared/api/sync";
import { invitationSheet } from "@nhip/shared/invitationSheet";
import { router } from "expo-router";
import { type ReactNode, useState } from "react";
import { type AdminProps, forAdmins } from "../../components/admin/forAdmins";
import { InvitationLink, makeInvitationLink } from "../../components/admin/InvitationLink";
import { Avatar } from "../../components/kit/Avatar";
import { Button } from "../../components/kit/Button";
import { EmptyState } from "../../components/kit/EmptyState";
import { ListRow } from "../../components/kit/ListRow";
import { Page } from "../../components/kit/Page";
import { PickerSheet } from "../../components/kit/PickerSheet";
import { RowGroup } from "../../components/kit/RowGroup";
import { Skeleton } from "../../components/kit/Skeleton";
import { ServerFailure } from "../../components/records/ServerFailure";
import { Footer } from "../../components/shell/Footer";
import { Screen } from "../../components/shell/Screen";
import { useServerData } from "../../hooks/useServerData";
import { goBack } from "../../services/navigation";
import { useOwnMembers } from "../../state/admin/company";
import { useLogins } from "../../state/admin/logins";
import { useTeamOptions } from "../../state/admin/namedRecords";
import { common } from "../../strings/common";
import { t } from "../../strings/imports";
import { t as steps } from "../../strings/moveIn";
import { formatDay } from "../../ui/format";
import { joinFacts } from "../../ui/joinFacts";

function Turns({
  company,
  waiting,
  linked,
}: AdminProps & { waiting: Member[]; linked: string[] }): ReactNode {
  const loginOf = useLogins(company.id);
  const teams = useTeamOptions(company.id);
  // An interrupted round goes on with those who have no link. Whoever joins meanwhile keeps their place.
  const [queue] = useState(() =>
    [...waiting].sort(
      (a, b) => Number(linked.includes(a.userId)) - Number(linked.includes(b.userId)),
    ),
  );
  const [turn, setTurn] = useState(0);
  const [isChoosing, setIsChoosing] = useState(false);
  const member = queue[turn]!;
  const isWaiting = ({ id }: Member): boolean => waiting.some((other) => other.id === id);
  const next = queue.find((other, index) => index > turn && isWaiting(other));
  const detailOf = (one: Member): string =>
    joinFacts(teams.find(({ value }) => value === one.teamId)?.label, loginOf(one));

  async function print(): Promise<void> {
    const byTeam = [...waiting].sort((a, b) => (a.teamId ?? "").localeCompare(b.teamId ?? ""));
    const slips = await Promise.all(
      byTeam.map(async (one) => ({
        name: one.name,
        detail: detailOf(one),
        ...(await makeInvitationLink(one)),
      })),
    );
    const instruction = t("slip", {
      company: company.name,
      day: formatDay(slips[0]!.expiresAt.slice(0, 10)),
    });
    const { printPage } = await import("../../services/printPage");
    await printPage(await invitationSheet(company.name, instruction, slips));
  }

  return (
    <>
      <Page>
        <RowGroup>
          <ListRow
            leading={<Avatar name={member.name} />}
            title={member.name}
            subtitle={detailOf(member)}
            value={t("turn", { number: turn + 1, count: queue.length })}
            onPress={() => setIsChoosing(true)}
          />
        </RowGroup>
        <InvitationLink key={member.id} member={member} company={company} />
        <Button look="quiet" icon="print-outline" label={t("print")} onPress={print} />
      </Page>
      <Footer>
        <Button
          look="soft"
          label={next ? t("next", { name: next.name }) : common("done")}
          onPress={() => (next ? setTurn(queue.indexOf(next)) : goBack())}
        />
      </Footer>
      <PickerSheet
        open={isChoosing}
        onClose={() => setIsChoosing(false)}
        title={t("choosePerson")}
        options={queue.filter(isWaiting).map((one) => ({
          value: queue.indexOf(one),
          label: one.name,
          hint: joinFacts(detailOf(one), linked.includes(one.userId) && t("hasLink")),
        }))}
        chosen={[turn]}
        onPick={setTurn}
      />
    </>
  );
}

function Links({ company }: AdminProps): ReactNode {
  const waiting = useOwnMembers(company.id).filter(({ joined }) => !joined);
  const { data, error, reload } = useServerData<Listed<Invitation>>(
    `/invitations?companyId=${company.id}`,
  );
  const importStaff = {
    label: steps("importStaff"),
    onPress: () => router.replace("/admin/import-staff"),
  };
  return (
    <Screen compact guide="admin" title={steps("handOut")} subtitle={company.name}>
      {data && waiting.length > 0 ? (
        <Turns
          company={company}
          waiting={waiting}
          linked={data.items.map(({ userId }) => userId)}
        />
      ) : (
        <Page>
          {data && (
            <EmptyState
              icon="people-outline"
              title={t("allJoined")}
              hint={t("allJoinedHint")}
              action={importStaff}
            />
          )}
          {!data &&
            (error ? <ServerFailure error={error} retry={reload} /> : <Skeleton cards={3} />)}
        </Page>
      )}
    </Screen>
  );
}

export const HandOutLinks = forAdmins(Links);
