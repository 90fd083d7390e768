import { type Domain, DOMAINS } from "@nhip/shared/assistants/records";
import { router, useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { AssistantAvatar } from "../../components/assistants/AssistantAvatar";
import { AssistantSettings } from "../../components/assistants/AssistantSettings";
import { Column } from "../../components/kit/Layout";
import { Page } from "../../components/kit/Page";
import { FindSomeoneButton } from "../../components/people/FindSomeoneButton";
import { RecordCard } from "../../components/records/RecordCard";
import { askAi } from "../../components/shell/askAi";
import { ModuleScreen } from "../../components/shell/ModuleScreen";
import { usePage } from "../../hooks/usePage";
import { nameOf, useAssistant } from "../../state/assistants/settings";
import { t } from "../../strings/assistants";
import { moduleName } from "../../strings/modules";

export function Assistants(): ReactNode {
  const [page, setPage] = usePage(["chats", "settings"]);
  const { open } = useLocalSearchParams<{ open?: string }>();
  return (
    <ModuleScreen
      title={page === "chats" ? moduleName("assistants") : t("settings")}
      subtitle={t("eachOwn")}
      guide="assistants"
      pages={[
        {
          key: "chats",
          label: t("assistants"),
          shortLabel: t("assistantsTab"),
          icon: "chatbubbles-outline",
        },
        {
          key: "settings",
          label: t("settings"),
          shortLabel: t("settingsTab"),
          icon: "options-outline",
        },
      ]}
      page={page}
      onPage={setPage}
      round={askAi({ domain: "work" })}
    >
      <Page>
        <Column>
          {DOMAINS.map((domain) =>
            page === "chats" ? (
              <AssistantCard key={domain} domain={domain} />
            ) : (
              <AssistantSettings
                key={domain}
                domain={domain}
                open={open === domain}
                onToggle={() => router.setParams({ open: open === domain ? undefined : domain })}
              />
            ),
          )}
        </Column>
        {page === "chats" && <FindSomeoneButton />}
      </Page>
    </ModuleScreen>
  );
}

function AssistantCard({ domain }: { domain: Domain }): ReactNode {
  return (
    <RecordCard
      title={nameOf(useAssistant(domain))}
      facts={[t(`${domain}Sees`)]}
      leading={<AssistantAvatar domain={domain} size={52} />}
      onPress={askAi({ domain }).onPress}
    />
  );
}
