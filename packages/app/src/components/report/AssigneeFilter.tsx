import { useValue } from "@legendapp/state/react";
import type { Company } from "@nhip/shared/api/accounts";
import { mostBehindFirst } from "@nhip/shared/report/workload";
import { type ReactNode, useState } from "react";
import { workFilter$ } from "../../state/work/filter";
import { useMemberChoice } from "../../state/work/memberChoices";
import { useManagedPeople } from "../../state/work/useManagedPeople";
import { t } from "../../strings/reportPanel";
import { ListRow } from "../kit/ListRow";
import { PickerSheet } from "../kit/PickerSheet";
import { RowGroup } from "../kit/RowGroup";
import { loadText } from "./loadText";
import { PersonMark } from "./PersonMark";

const MAX_ROWS = 6;

export function AssigneeFilter({
  companies,
  onPicked,
}: {
  companies: Company[];
  onPicked: () => void;
}): ReactNode {
  const projectId = useValue(workFilter$.projectId);
  const chosenId = useValue(workFilter$.assigneeId);
  const [picking, setPicking] = useState(false);
  const managed = useManagedPeople(companies, projectId);
  const choiceOf = useMemberChoice();
  const people = [...managed].sort(mostBehindFirst);
  const rows = people.filter(({ userId }, index) => index < MAX_ROWS || userId === chosenId);

  function choose(userId: string | null): void {
    workFilter$.assigneeId.set(userId);
    onPicked();
  }

  return (
    <>
      <RowGroup title={t("assignee")}>
        <ListRow title={t("everyone")} checked={chosenId === null} onPress={() => choose(null)} />
        {rows.map((person) => (
          <ListRow
            key={person.userId}
            leading={<PersonMark {...person} />}
            title={person.name}
            subtitle={loadText(person)}
            checked={person.userId === chosenId}
            onPress={() => choose(person.userId)}
          />
        ))}
        {rows.length < people.length && (
          <ListRow icon="search-outline" title={t("morePeople")} onPress={() => setPicking(true)} />
        )}
      </RowGroup>
      <PickerSheet
        open={picking}
        onClose={() => setPicking(false)}
        title={t("assignee")}
        options={people.map((person) => ({
          value: person.userId,
          label: choiceOf(person.userId).label,
          hint: loadText(person),
        }))}
        chosen={[chosenId]}
        onPick={choose}
      />
    </>
  );
}
