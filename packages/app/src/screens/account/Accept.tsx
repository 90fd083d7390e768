import { type CodeLink, readServerAddress } from "@nhip/sync/api/address";
import { PlainHttpError } from "@nhip/sync/api/errors";
import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { AcceptForm } from "../../components/account/AcceptForm";
import { EntranceScreen } from "../../components/account/EntranceScreen";
import { leaveEntrance } from "../../components/account/leaveEntrance";
import { PasteLink } from "../../components/account/PasteLink";
import { useAnswer } from "../../components/account/useAnswer";
import { Button } from "../../components/kit/Button";
import { Page } from "../../components/kit/Page";
import { Skeleton } from "../../components/kit/Skeleton";
import { Screen } from "../../components/shell/Screen";
import { ownServer } from "../../services/serverAddress";
import { describeCode } from "../../state/entrance";
import { ApiError } from "../../state/session";
import { t } from "../../strings/account";
import { common } from "../../strings/common";

/** An invitation or a password reset. */
export function Accept(): ReactNode {
  const params = useLocalSearchParams<Partial<CodeLink>>();
  const server = ownServer ?? readServerAddress(String(params.server ?? ""));
  if (!server || !params.code) return <PasteLink />;
  return <OpenedLink key={server + params.code} server={server} code={params.code} />;
}

function OpenedLink(link: CodeLink): ReactNode {
  const { value: info, error, retry } = useAnswer(() => describeCode(link));
  if (info) return <AcceptForm link={link} info={info} />;
  if (!error)
    return (
      <Screen leading="none">
        <Page>
          <Skeleton cards={2} />
        </Page>
      </Screen>
    );

  const isFinal = error instanceof PlainHttpError || (error instanceof ApiError && error.isRefusal);
  return (
    <EntranceScreen leading="none" title={t("linkFailed")} hint={error.message}>
      {!isFinal && <Button label={common("retry")} onPress={retry} />}
      <Button look="soft" label={t("continue")} onPress={leaveEntrance} />
    </EntranceScreen>
  );
}
