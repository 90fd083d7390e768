import { router } from "expo-router";
import { type ReactNode, useState } from "react";
import { LinkCard } from "../../components/admin/LinkCard";
import { HouseholdPeople } from "../../components/household/HouseholdPeople";
import { WhatIsShared } from "../../components/household/WhatIsShared";
import { AppText } from "../../components/kit/AppText";
import { Banner } from "../../components/kit/Banner";
import { Button } from "../../components/kit/Button";
import { Card } from "../../components/kit/Card";
import { EmptyState } from "../../components/kit/EmptyState";
import { Column } from "../../components/kit/Layout";
import { ListRow } from "../../components/kit/ListRow";
import { Page } from "../../components/kit/Page";
import { RowGroup } from "../../components/kit/RowGroup";
import { Sheet } from "../../components/kit/Sheet";
import { Screen } from "../../components/shell/Screen";
import { confirm } from "../../state/confirm";
import { household, useSharingState } from "../../state/household/sharing";
import { useMe } from "../../state/session";
import { t } from "../../strings/household";
import { t as news } from "../../strings/householdNews";

/** Without `expiresAt` it only links another device. */
interface Link {
  url: string;
  expiresAt?: string;
}

async function askAndLeave(seatId: string): Promise<void> {
  const question = { title: t("leaveTitle"), message: t("leaveMessage") };
  if (await confirm({ ...question, confirmLabel: t("leave"), destructive: true }))
    await (await household()).remove(seatId);
}

export function Sharing(): ReactNode {
  const state = useSharingState();
  const { household: seat, householdsOff, memberships } = useMe();
  const [sheet, setSheet] = useState<"consent" | "link">();
  const [link, setLink] = useState<Link>();
  const mayInvite = memberships.length > 0 && !householdsOff;
  const close = (): void => setSheet(undefined);

  function show(made: Link): void {
    setLink(made);
    setSheet("link");
  }
  const invite = async (): Promise<void> => show(await (await household()).invite());
  const linkDevice = async (): Promise<void> =>
    show({ url: await (await household()).deviceLink() });
  const turnOn = async (): Promise<void> => (await household()).start().then(invite);

  return (
    <Screen title={t("title")} guide="family-sharing" compact>
      <Page>
        {state === "off" && (
          <EmptyState
            icon="people-outline"
            title={t("pitch")}
            hint={t(mayInvite ? "pitchHint" : householdsOff ? "notAllowed" : "needsCompany")}
            action={
              mayInvite ? { label: t("setUp"), onPress: () => setSheet("consent") } : undefined
            }
          />
        )}
        {(state === "paused" || state === "full") && <Banner text={news(state)} />}
        {state === "locked" && <Banner icon="key-outline" text={t("lockedHint")} />}
        {(state === "locked" || (state === "off" && !householdsOff)) && (
          <Button look="soft" label={t("haveLink")} onPress={() => router.push("/accept")} />
        )}
        {seat && <HouseholdPeople key={seat.version + link?.url} />}
        {state === "on" && (
          <>
            {mayInvite && <Button icon="person-add-outline" label={t("invite")} onPress={invite} />}
            <RowGroup>
              <ListRow
                icon="phone-portrait-outline"
                title={t("linkDevice")}
                subtitle={t("linkDeviceHint")}
                onPress={linkDevice}
              />
            </RowGroup>
            <Card>
              <WhatIsShared />
            </Card>
          </>
        )}
        {seat && (
          <Button look="danger" label={t("leave")} onPress={() => askAndLeave(seat.seatId)} />
        )}
      </Page>
      <Sheet
        open={sheet !== undefined}
        onClose={close}
        title={t(sheet === "consent" ? "whatTitle" : link?.expiresAt ? "invite" : "linkDevice")}
      >
        {sheet === "consent" || !link ? (
          <Column gap={16}>
            <WhatIsShared />
            <Button label={t("turnOn")} onPress={turnOn} />
          </Column>
        ) : (
          <Column gap={12}>
            <Banner tone="accent" icon="key-outline" text={t("keyWarning")} />
            <LinkCard link={link} message={t("inviteMessage", { url: link.url })} />
            {!link.expiresAt && (
              <AppText variant="small" tone="muted">
                {t("linkDeviceTerms")}
              </AppText>
            )}
          </Column>
        )}
      </Sheet>
    </Screen>
  );
}
