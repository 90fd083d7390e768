import { router, useLocalSearchParams } from "expo-router";
import { type ReactNode, useEffect, useEffectEvent, useRef } from "react";
import { Keyboard, type ScrollView } from "react-native";
import { Composer } from "../../components/assistants/Composer";
import { Conversation } from "../../components/assistants/Conversation";
import { QuestionBubble } from "../../components/assistants/QuestionBubble";
import { Reply } from "../../components/assistants/Reply";
import { Banner } from "../../components/kit/Banner";
import { IconButton } from "../../components/kit/IconButton";
import { Column } from "../../components/kit/Layout";
import { ListRow } from "../../components/kit/ListRow";
import { RowGroup } from "../../components/kit/RowGroup";
import { HandsFreeBar } from "../../components/people/HandsFreeBar";
import { PointToPerson } from "../../components/people/PointToPerson";
import { VoicePrompt } from "../../components/people/VoicePrompt";
import { WorkContacts } from "../../components/people/WorkContacts";
import { Screen } from "../../components/shell/Screen";
import { showError } from "../../services/toast";
import { nameOf, useAssistant } from "../../state/assistants/settings";
import { type Draft, useDraft } from "../../state/assistants/useDraft";
import { nameHints, type Search } from "../../state/people/finding";
import { people } from "../../state/people/records";
import { rememberFrom } from "../../state/people/spokenPerson";
import { useFinding } from "../../state/people/useFinding";
import { useHandsFree } from "../../state/people/useHandsFree";
import { usePreview } from "../../state/people/usePreview";
import { useRecords } from "../../state/records";
import { entry } from "../../strings/peopleEntry";
import { t } from "../../strings/peopleFind";

const EXAMPLES = ["example1", "example2", "example3"] as const;

export function FindSomeone(): ReactNode {
  const { listen } = useLocalSearchParams<{ listen?: string }>();
  const words = useDraft({ speechReplaces: true, hints: nameHints });
  const finding = useFinding();
  const network = useRecords(people);
  const scroller = useRef<ScrollView>(null);

  async function ask(question: string): Promise<Search | undefined> {
    const isToRemember = rememberFrom(question);
    words.setText(isToRemember ? "" : question);
    const search = isToRemember ? undefined : await finding.find(question);
    if (!search) return undefined;
    Keyboard.dismiss();
    words.setText("");
    scroller.current?.scrollTo({ y: 0, animated: false });
    return search;
  }

  const handsFree = useHandsFree({ draft: words, finding, ask });
  const draft: Draft = {
    ...words,
    // Not awaited: a button ignores presses until its action ends.
    listen: async () => void handsFree.start().catch(showError),
    setText(text) {
      handsFree.stop();
      words.setText(text);
    },
  };

  const listenAtOnce = useEffectEvent(() => {
    // Taken out of the address, so that a reload does not open the microphone.
    router.setParams({ listen: undefined });
    void draft.listen();
  });
  useEffect(() => {
    if (listen) listenAtOnce();
  }, [listen]);

  async function askByHand(question: string): Promise<void> {
    handsFree.stop();
    await ask(question);
  }

  function startOver(): void {
    finding.clear();
    draft.setText("");
  }

  const preview = usePreview(finding, handsFree.isOn ? words.text : "");
  const found = preview ?? finding.found;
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
          <>
            {handsFree.isOn && finding.found && !preview && (
              <HandsFreeBar {...handsFree} isListening={words.isListening} />
            )}
            <Composer
              draft={draft}
              asking={finding.asking}
              placeholder={t(found ? "narrow" : "placeholder")}
              failure={finding.failure}
              onSend={askByHand}
            />
          </>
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
          <Column gap={16} onTouchStart={preview ? undefined : handsFree.stop}>
            <QuestionBubble text={found.questions.at(-1) ?? ""} />
            {found.isLocal && <Banner icon="cloud-offline-outline" text={t("local")} />}
            <Reply key={found.questions.at(-1)} text={found.text} refs={found.refs} />
            <WorkContacts atWork={found.atWork} />
            {!preview && (
              <PointToPerson
                questions={found.questions}
                onOpen={handsFree.stop}
                onTagged={finding.refresh}
              />
            )}
          </Column>
        ) : (
          <VoicePrompt draft={draft} />
        )}
        {!found && !draft.text && (
          <RowGroup title={t("examples")} footer={t("rememberHint")}>
            {EXAMPLES.map((key) => (
              <ListRow key={key} title={t(key)} onPress={() => askByHand(t(key))} />
            ))}
          </RowGroup>
        )}
      </Conversation>
    </Screen>
  );
}
