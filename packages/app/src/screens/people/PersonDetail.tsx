import { dueDay } from "@nhip/shared/people/keepInTouch";
import { router, useLocalSearchParams } from "expo-router";
import { type ReactNode, useState } from "react";
import { Field } from "../../components/forms/Field";
import { AppText } from "../../components/kit/AppText";
import { Column } from "../../components/kit/Layout";
import { ListRow } from "../../components/kit/ListRow";
import { RowGroup } from "../../components/kit/RowGroup";
import { Segmented } from "../../components/kit/Segmented";
import { ContactLog } from "../../components/people/ContactLog";
import { LogContactButton } from "../../components/people/LogContactButton";
import { LogContactSheet } from "../../components/people/LogContactSheet";
import {
  CLOSENESS_OPTIONS,
  closenessText,
  lastContactText,
  roleText,
} from "../../components/people/personText";
import { ContactActions } from "../../components/records/ContactActions";
import { DetailScreen } from "../../components/records/DetailScreen";
import { Facts } from "../../components/records/Facts";
import { MissingRecord } from "../../components/records/MissingRecord";
import { startCall } from "../../services/links";
import { useToday } from "../../state/clock";
import { people } from "../../state/people/records";
import { useFoundRecord } from "../../state/records";
import { common } from "../../strings/common";
import { t } from "../../strings/people";
import { formatDay } from "../../ui/format";
import { joinFacts } from "../../ui/joinFacts";

export function PersonDetail(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { record: person, ...loading } = useFoundRecord(people, id);
  const today = useToday();
  const [isLogging, setLogging] = useState(false);
  if (!person) return <MissingRecord {...loading} />;
  const offerLog = (): void => setLogging(true);
  const due = dueDay(person);
  return (
    <DetailScreen
      title={person.name}
      subtitle={roleText(person)}
      guide="people"
      onEdit={() => router.push({ pathname: "/people/form", params: { id } })}
      onDelete={() => people.remove(id)}
    >
      <AppText variant="small" tone="muted">
        {lastContactText(person, today)}
      </AppText>
      <Column>
        <ContactActions phone={person.phone} email={person.email} onCalled={offerLog} />
        <LogContactButton person={person} onAddNote={offerLog} />
      </Column>
      <Field label={joinFacts(t("closeness"), closenessText(person))}>
        <Segmented
          label={t("closeness")}
          options={CLOSENESS_OPTIONS}
          value={person.closeness}
          onChange={(closeness) => people.update(id, { closeness })}
        />
      </Field>
      <Facts
        facts={[
          [t("phone"), person.phone],
          [common("email"), person.email],
          [t("tags"), person.tags.join(", ")],
          [t("note"), person.note],
          [t("reminder"), due ? t("everyDays", { count: person.reminderDays }) : t("noReminder")],
          [t("nextContact"), due && (due <= today ? t("due") : formatDay(due))],
        ]}
      />
      <RowGroup title={t("otherPhones")}>
        {person.otherPhones.map((phone) => (
          <ListRow
            key={phone}
            icon="call-outline"
            title={phone}
            onPress={() => startCall(phone).then(offerLog)}
          />
        ))}
      </RowGroup>
      <ContactLog person={person} onAdd={offerLog} />
      <LogContactSheet person={person} open={isLogging} onClose={() => setLogging(false)} />
    </DetailScreen>
  );
}
