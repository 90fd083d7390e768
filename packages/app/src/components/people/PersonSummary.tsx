import { isDue } from "@nhip/shared/people/keepInTouch";
import type { Person } from "@nhip/shared/people/records";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { useToday } from "../../state/clock";
import { AppText } from "../kit/AppText";
import { Avatar } from "../kit/Avatar";
import { Column, Row } from "../kit/Layout";
import { ClosenessDots } from "./ClosenessDots";
import { bareName, lastContactText, roleText } from "./personText";

export function openPerson(id: string): void {
  router.push({ pathname: "/people/[id]", params: { id } });
}

export function PersonSummary({ person }: { person: Person }): ReactNode {
  const today = useToday();
  const role = roleText(person);
  const due = isDue(person, today);
  return (
    <Row gap={12}>
      <Avatar name={bareName(person)} size={44} />
      <Column gap={2} grow>
        <AppText variant="strong" numberOfLines={2}>
          {person.name}
        </AppText>
        {role ? (
          <AppText variant="small" tone="muted" numberOfLines={2}>
            {role}
          </AppText>
        ) : null}
        <Row>
          <ClosenessDots closeness={person.closeness} />
          <AppText variant={due ? "label" : "caption"} tone={due ? "warning" : "muted"}>
            {lastContactText(person, today)}
          </AppText>
        </Row>
      </Column>
    </Row>
  );
}
