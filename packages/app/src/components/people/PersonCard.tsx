import type { Reference } from "@nhip/shared/assistants/records";
import { isDialable } from "@nhip/shared/dialling";
import { type ReactNode, useState } from "react";
import { StyleSheet } from "react-native-unistyles";
import { startCall, startEmail } from "../../services/links";
import { people } from "../../state/people/records";
import { useRecord } from "../../state/records";
import { common } from "../../strings/common";
import { Button } from "../kit/Button";
import { Card } from "../kit/Card";
import { Row } from "../kit/Layout";
import { Tap } from "../kit/Tap";
import { LogContactButton } from "./LogContactButton";
import { LogContactSheet } from "./LogContactSheet";
import { MatchReason } from "./MatchReason";
import { openPerson, PersonSummary } from "./PersonSummary";

interface Props {
  id: string;
  evidence?: Reference["evidence"];
}

/** Someone to get in touch with. It is drawn from the phone's own record, never from an answer. */
export function PersonCard({ id, evidence = [] }: Props): ReactNode {
  const person = useRecord(people, id);
  const [isLogging, setLogging] = useState(false);
  if (!person) return null;
  const { phone, email } = person;
  const offerLog = (): void => setLogging(true);
  return (
    <Card style={styles.card}>
      <Tap onPress={() => openPerson(id)}>
        <PersonSummary person={person} />
      </Tap>
      {evidence.some(({ field }) => field !== "name") && <MatchReason evidence={evidence} />}
      <Row wrap role="group" aria-label={person.name}>
        {isDialable(phone) ? (
          <Button
            grow
            icon="call"
            label={common("call")}
            onPress={() => startCall(phone).then(offerLog)}
          />
        ) : email ? (
          <Button grow icon="mail" label={common("email")} onPress={() => startEmail(email)} />
        ) : null}
        <LogContactButton person={person} onAddNote={offerLog} />
      </Row>
      <LogContactSheet person={person} open={isLogging} onClose={() => setLogging(false)} />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: 12 } });
