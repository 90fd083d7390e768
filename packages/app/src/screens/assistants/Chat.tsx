import { type Domain, DOMAINS } from "@nhip/shared/assistants/records";
import { SUGGESTIONS } from "@nhip/shared/assistants/suggestions";
import { findAmounts } from "@nhip/shared/reading/amounts";
import { Redirect, router, useLocalSearchParams } from "expo-router";
import { type ReactNode, useRef, useState } from "react";
import type { ScrollView } from "react-native";
import { ChatIntro } from "../../components/assistants/ChatIntro";
import { Composer } from "../../components/assistants/Composer";
import { Conversation } from "../../components/assistants/Conversation";
import { Transcript } from "../../components/assistants/Transcript";
import { useDiscardGuard } from "../../components/forms/useDiscardGuard";
import { LookupMatches } from "../../components/handbook/LookupMatches";
import { Chip } from "../../components/kit/Chip";
import { IconButton } from "../../components/kit/IconButton";
import { Skeleton } from "../../components/kit/Skeleton";
import { Strip } from "../../components/kit/Strip";
import { LoadFailure } from "../../components/records/LoadFailure";
import type { AssistantLink } from "../../components/shell/askAi";
import { Screen } from "../../components/shell/Screen";
import { messageOf } from "../../services/toast";
import { messages, oldestFirst } from "../../state/assistants/chats";
import { sendMessage } from "../../state/assistants/send";
import { nameOf, useAssistant } from "../../state/assistants/settings";
import { useAsking } from "../../state/assistants/useAsking";
import { useDraft } from "../../state/assistants/useDraft";
import { useKeptDraft } from "../../state/keptDrafts";
import { rememberFrom } from "../../state/people/spokenPerson";
import { useLocale } from "../../state/preferences";
import { useRecordsWhere } from "../../state/records";
import { UnreachableError, useCompany } from "../../state/session";
import { t } from "../../strings/assistants";

export function Chat(): ReactNode {
  const params = useLocalSearchParams<{ domain: string; draft?: string; lookup?: string }>();
  const domain = DOMAINS.find((one) => one === params.domain);
  const lookup = (["handbook", "directory"] as const).find((one) => one === params.lookup);
  if (!domain) return <Redirect href="/assistants" />;
  return <DomainChat key={domain} domain={domain} draft={params.draft} lookup={lookup} />;
}

function openSettings(domain: Domain): void {
  router.push({ pathname: "/assistants", params: { page: "settings", open: domain } });
}

function DomainChat({ domain, draft: initial, lookup }: AssistantLink): ReactNode {
  const name = nameOf(useAssistant(domain));
  const { records, status, retry } = useRecordsWhere(messages, "domain", domain);
  const chat = oldestFirst(records);
  const timeZone = useCompany()?.timeZone;
  const locale = useLocale();
  const suggestions = SUGGESTIONS[domain].map((suggestion) => suggestion[locale]);
  const draft = useDraft({ initial });
  useKeptDraft("question", () => draft.text || undefined, draft.setText);
  useDiscardGuard(draft.text !== "" && draft.text !== initial);
  const asking = useAsking();
  const [failure, setFailure] = useState<string>();
  const [lastAsked, setLastAsked] = useState("");
  const scroller = useRef<ScrollView>(null);

  async function send(text: string): Promise<void> {
    // With an amount, "Thêm anh Nam 500k" is an expense.
    if (domain === "personal" && findAmounts(text).length === 0 && rememberFrom(text)) {
      draft.setText("");
      return;
    }
    draft.setText(text);
    setFailure(undefined);
    setLastAsked(text);
    await sendMessage(asking, { domain, text, timeZone }).then(
      (isAnswered) => isAnswered && draft.setText(""),
      (error) => setFailure(error instanceof UnreachableError ? t("unsent") : messageOf(error)),
    );
  }

  return (
    <Screen
      compact
      title={name}
      guide="assistants"
      actions={
        <IconButton
          icon="options-outline"
          label={t("settings")}
          onPress={() => openSettings(domain)}
        />
      }
      header={lookup && <LookupMatches lookup={lookup} query={draft.text || lastAsked} />}
    >
      <Conversation
        ref={scroller}
        composer={
          <Composer
            draft={draft}
            asking={asking}
            placeholder={t("placeholder")}
            failure={failure}
            onSend={send}
          />
        }
      >
        {status === "loading" && <Skeleton />}
        {status === "failed" && <LoadFailure retry={retry} />}
        {status === "ready" && chat.length === 0 && (
          <ChatIntro domain={domain} suggestions={draft.text ? [] : suggestions} onAsk={send} />
        )}
        <Transcript
          domain={domain}
          chat={chat}
          onLastQuestionAt={(y) => scroller.current?.scrollTo({ y, animated: false })}
        />
        {chat.length > 0 && !draft.text && (
          <Strip>
            {suggestions.map((text) => (
              <Chip key={text} label={text} onPress={() => send(text)} />
            ))}
          </Strip>
        )}
      </Conversation>
    </Screen>
  );
}
