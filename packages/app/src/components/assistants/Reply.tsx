import { FORM } from "@nhip/shared/assistants/formLinks";
import type { Reference } from "@nhip/shared/assistants/records";
import { BULLET } from "@nhip/shared/assistants/replyStyles";
import { type ReactNode, useState } from "react";
import { StyleSheet } from "react-native-unistyles";
import { t } from "../../strings/assistants";
import { AppText } from "../kit/AppText";
import { Button } from "../kit/Button";
import { Chip } from "../kit/Chip";
import { Column, Row } from "../kit/Layout";
import { Strip } from "../kit/Strip";
import { PersonCard } from "../people/PersonCard";
import { openReference } from "./openReference";

interface Props {
  text: string;
  refs: Reference[];
  notes?: (string | null | false)[];
}

const FIRST_PEOPLE = 5;

/** Plain text and never markup, so that nothing in a reply can load or link to anything. */
export function Reply({ text, refs, notes = [] }: Props): ReactNode {
  const [showsAll, setShowsAll] = useState(false);
  const persons = refs.filter(({ type }) => type === "persons");
  const links = new Map(refs.filter(({ type }) => type !== "persons").map((ref) => [ref.id, ref]));
  const hidden = showsAll ? 0 : persons.length - FIRST_PEOPLE;
  const note = notes.filter(Boolean).join(" ");
  return (
    <Column aria-live="polite">
      {text.split(/\n+/).map((line, index) =>
        line.startsWith(BULLET) ? (
          <Row key={index} style={styles.item}>
            <AppText aria-hidden tone="muted">
              {BULLET.trim()}
            </AppText>
            <AppText selectable grow>
              {line.slice(BULLET.length)}
            </AppText>
          </Row>
        ) : (
          <AppText key={index} selectable>
            {line}
          </AppText>
        ),
      )}
      {note ? (
        <AppText variant="caption" tone="muted">
          {note}
        </AppText>
      ) : null}
      {links.size > 0 && (
        <Strip>
          {[...links.values()].map((ref) => (
            <Chip
              key={ref.id}
              icon="open-outline"
              label={ref.type === FORM ? t("openForm") : (ref.evidence[0]?.text ?? ref.type)}
              onPress={() => openReference(ref)}
            />
          ))}
        </Strip>
      )}
      {(showsAll ? persons : persons.slice(0, FIRST_PEOPLE)).map(({ id, evidence }) => (
        <PersonCard key={id} id={id} evidence={evidence} />
      ))}
      {hidden > 0 && (
        <Button
          look="quiet"
          label={t("showMore", { count: hidden })}
          onPress={() => setShowsAll(true)}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({ item: { alignItems: "flex-start" } });
