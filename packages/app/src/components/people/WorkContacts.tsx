import type { ReactNode } from "react";
import { startCall } from "../../services/links";
import type { Search } from "../../state/people/finding";
import { WORK_CONTACT_TYPES } from "../../state/people/workContacts";
import { t } from "../../strings/peopleFind";
import { joinFacts } from "../../ui/joinFacts";
import { openRecord } from "../company/kind";
import { Avatar } from "../kit/Avatar";
import { IconButton } from "../kit/IconButton";
import { ListRow } from "../kit/ListRow";
import { RowGroup } from "../kit/RowGroup";

/** The colleagues and sales contacts who fit, each kind under its own heading. */
export function WorkContacts({ atWork }: Pick<Search, "atWork">): ReactNode {
  return WORK_CONTACT_TYPES.map((type) => (
    <RowGroup key={type} title={t(type === "directory-entries" ? "colleagues" : "salesContacts")}>
      {atWork[type].map(({ id, name, title, organization, phone }) => (
        <ListRow
          key={id}
          title={name}
          subtitle={joinFacts(title, organization)}
          leading={<Avatar name={name} />}
          trailing={
            phone ? (
              <IconButton
                icon="call"
                tone="accent"
                label={t("callName", { name })}
                onPress={() => startCall(phone)}
              />
            ) : undefined
          }
          onPress={() => openRecord(type, id)}
        />
      ))}
    </RowGroup>
  ));
}
