import type { ImportPlan } from "@nhip/shared/people/importPlan";
import type { ContactCard } from "@nhip/shared/people/vcards";
import { type ReactNode, useState } from "react";
import { Banner } from "../../components/kit/Banner";
import { ListRow } from "../../components/kit/ListRow";
import { Page } from "../../components/kit/Page";
import { ProgressBar } from "../../components/kit/ProgressBar";
import { RowGroup } from "../../components/kit/RowGroup";
import { ImportPreview } from "../../components/people/ImportPreview";
import { Screen } from "../../components/shell/Screen";
import { readPhoneContacts } from "../../services/phoneContacts";
import { messageOf } from "../../services/toast";
import { confirm } from "../../state/confirm";
import { pickContactFile, planImport } from "../../state/people/importing";
import { t as tPeople } from "../../strings/people";
import { t } from "../../strings/peopleImport";

function wantsMoreContacts(): Promise<boolean> {
  return confirm({
    title: t("limitedTitle"),
    message: t("limited"),
    confirmLabel: t("shareMore"),
    cancelLabel: t("useShared"),
  });
}

export function ImportPeople(): ReactNode {
  const [preview, setPreview] = useState<{ plan: ImportPlan; startsChosen: boolean }>();
  const [progress, setProgress] = useState<number>();
  const [failure, setFailure] = useState<string>();
  if (preview) return <ImportPreview {...preview} />;

  function start(read: () => Promise<ContactCard[] | undefined>, startsChosen: boolean): void {
    setFailure(undefined);
    void read()
      .then(async (cards) => {
        if (cards) setPreview({ plan: await planImport(cards, setProgress), startsChosen });
      })
      .catch((error: unknown) => setFailure(messageOf(error)))
      .finally(() => setProgress(undefined));
  }

  const fromPhone = readPhoneContacts;
  return (
    <Screen title={tPeople("importContacts")} guide="people-import">
      <Page>
        {failure ? <Banner tone="danger" icon="alert-circle-outline" text={failure} /> : null}
        {progress === undefined ? (
          <RowGroup footer={t("intro")}>
            {fromPhone && (
              <ListRow
                icon="phone-portrait-outline"
                title={t("fromPhone")}
                onPress={() => start(() => fromPhone(wantsMoreContacts), false)}
              />
            )}
            <ListRow
              icon="document-outline"
              title={t("fromFile")}
              subtitle={t("fromFileHint")}
              onPress={() => start(pickContactFile, true)}
            />
          </RowGroup>
        ) : (
          <ProgressBar label={t("reading")} fraction={progress} />
        )}
      </Page>
    </Screen>
  );
}
