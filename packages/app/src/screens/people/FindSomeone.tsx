import { router, useLocalSearchParams } from "expo-router";
import { type ReactNode, useEffect, useEffectEvent, useRef, useState } from "react";
import { Keyboard, type ScrollView } from "react-native";
import { Composer } from "../../components/assistants/Composer";
import { Conversation } from "../../components/assistants/Conversation";
import { QuestionBubble } from "../../components/assistants/QuestionBubble";
import { Reply } from "../../components/assistants/Reply";
import { Banner } from "../../components/kit/Banner";
import { IconButton } from "../../components/kit/IconButton";
import { ListRow } from "../../components/kit/ListRow";
import { RowGroup } from "../../components/kit/RowGroup";
import { VoicePrompt } from "../../components/people/VoicePrompt";
import { Screen } from "../../components/shell/Screen";
import { messageOf, showError } from "../../services/toast";
import { nameOf, useAssistant } from "../../state/assistants/settings";
import { useAsking } from "../../state/assistants/useAsking";
import { useDraft } from "../../state/assistants/useDraft";
import { nameHints, search, type Search } from "../../state/people/finding";
import { people } from "../../state/people/records";
import { useRecords } from "../../state/records";
import { entry } from "../../strings/peopleEntry";
import { t } from "../../strings/peopleFind";

const EXAMPLES = ["example1", "example2", "example3"] as const;

export function FindSomeone(): ReactNode {
  const { listen } = useLocalSearchParams<{ listen?: string }>();
  const draft = useDraft({ speechReplaces: true, hints: nameHints });
  const asking = useAsking();
  const network = useRecords(people);
  const [found, setFound] = useState<Search>();
  const [failure, setFailure] = useState<string>();
  const scroller = useRef<ScrollView>(null);

  const listenAtOnce = useEffectEvent(() => {
    // Taken out of the address, so that a reload does not open the microphone.
    router.setParams({ listen: undefined });
    draft.listen().catch(showError);
  });
  useEffect(() => {
    if (listen) listenAtOnce();
  }, [listen]);

  async function find(question: string): Promise<void> {
    draft.setText(question);
    setFailure(undefined);
    const next = await search(asking, found?.questions ?? [], question).catch((error: unknown) =>
      setFailure(messageOf(error)),
    );
    if (!next) return;
    Keyboard.dismiss();
    setFound(next);
    if (!next.isLocal) draft.setText("");
    scroller.current?.scrollTo({ y: 0, animated: false });
  }

  function startOver(): void {
    setFound(undefined);
    draft.setText("");
  }

  const question = found?.questions.at(-1) ?? "";
  return (
    <Screen
      compact
      title={entry("findSomeone")}
      subtitle={nameOf(useAssistant("personal"))}
      guide="find"
      actions={found && <IconButton icon="refresh" label={t("newSearch")} onPress={startOver} />}
    >
      <Conversation
        ref={scroller}
        composer={
          <Composer
            draft={draft}
            asking={asking}
            placeholder={t(found ? "narrow" : "placeholder")}
            failure={failure}
            onSend={find}
          />
        }
      >
        {network.status === "ready" && network.records.length === 0 && (
          <Banner
            tone="accent"
            text={t("nobodyYet")}
            onPress={() => router.push("/people/import")}
          />
        )}
        {found ? (
          <>
            <QuestionBubble text={question} />
            {found.isLocal && <Banner icon="cloud-offline-outline" text={t("local")} />}
            <Reply key={question} text={found.text} refs={found.refs} />
          </>
        ) : (
          <VoicePrompt draft={draft} />
        )}
        {!found && !draft.text && (
          <RowGroup title={t("examples")}>
            {EXAMPLES.map((key) => (
              <ListRow key={key} title={t(key)} onPress={() => find(t(key))} />
            ))}
          </RowGroup>
        )}
      </Conversation>
    </Screen>
  );
}
