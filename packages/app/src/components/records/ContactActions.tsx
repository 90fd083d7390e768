import { isDialable } from "@nhip/shared/dialling";
import type { ReactNode } from "react";
import { startCall, startEmail, startMessage } from "../../services/links";
import { common } from "../../strings/common";
import { Button } from "../kit/Button";
import { Row } from "../kit/Layout";

interface Props {
  phone?: string | null;
  email?: string | null;
  onCalled?: () => void;
}

export function ContactActions({ phone, email, onCalled }: Props): ReactNode {
  if (!isDialable(phone) && !email) return null;
  return (
    <Row wrap>
      {isDialable(phone) ? (
        <Button
          grow
          icon="call"
          label={common("call")}
          onPress={() => startCall(phone).then(onCalled)}
        />
      ) : null}
      {isDialable(phone) ? (
        <Button
          grow
          look="soft"
          icon="chatbubble-outline"
          label={common("message")}
          onPress={() => startMessage(phone)}
        />
      ) : null}
      {email ? (
        <Button
          grow
          look="soft"
          icon="mail-outline"
          label={common("email")}
          onPress={() => startEmail(email)}
        />
      ) : null}
    </Row>
  );
}
