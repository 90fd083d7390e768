import type { ChatMessage, Domain } from "@nhip/shared/assistants/records";
import { type ReactNode, useState } from "react";
import { nameOf, useAssistant } from "../../state/assistants/settings";
import { useToday } from "../../state/clock";
import { t } from "../../strings/assistants";
import { formatInstant } from "../../ui/format";
import { AppText } from "../kit/AppText";
import { Button } from "../kit/Button";
import { Column, Row } from "../kit/Layout";
import { AssistantAvatar } from "./AssistantAvatar";
import { QuestionBubble } from "./QuestionBubble";
import { Reply } from "./Reply";

const PAGE = 10;

interface Props {
  domain: Domain;
  chat: ChatMessage[];
  /** Where the newest question is, so that its answer is read from the top. */
  onLastQuestionAt: (y: number) => void;
}

/** The latest messages. Earlier ones are drawn only when asked for. */
export function Transcript({ domain, chat, onLastQuestionAt }: Props): ReactNode {
  const name = nameOf(useAssistant(domain));
  const today = useToday();
  const [count, setCount] = useState(PAGE);
  const [countedAt, setCountedAt] = useState<number>();
  const lastQuestion = countedAt === chat.length ? undefined : chat.at(-2);

  function showEarlier(): void {
    setCount(count + PAGE * 2);
    setCountedAt(chat.length);
  }

  return (
    <>
      {chat.length > count && <Button look="quiet" label={t("earlier")} onPress={showEarlier} />}
      {chat.slice(-count).map((message) =>
        message.role === "user" ? (
          <QuestionBubble
            key={message.id}
            text={message.text}
            onLayout={({ nativeEvent }) =>
              message === lastQuestion && onLastQuestionAt(nativeEvent.layout.y - 8)
            }
          />
        ) : (
          <Column key={message.id} gap={6}>
            <Row>
              <AssistantAvatar domain={domain} size={24} />
              <AppText variant="caption" tone="muted">
                {name} · {formatInstant(message.createdAt, today)}
              </AppText>
            </Row>
            <Reply
              text={message.text}
              refs={message.refs}
              notes={[message.source === "model" && t("byModel"), message.leftOut]}
            />
          </Column>
        ),
      )}
    </>
  );
}
