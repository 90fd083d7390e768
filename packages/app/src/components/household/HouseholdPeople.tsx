import type { HouseholdPeople as People, Seat } from "@nhip/shared/api/household";
import type { ReactNode } from "react";
import { useServerData } from "../../hooks/useServerData";
import { confirm } from "../../state/confirm";
import { household } from "../../state/household/sharing";
import { api, useUser } from "../../state/session";
import { t } from "../../strings/household";
import { Avatar } from "../kit/Avatar";
import { Banner } from "../kit/Banner";
import { Button } from "../kit/Button";
import { IconButton } from "../kit/IconButton";
import { ListRow } from "../kit/ListRow";
import { RowGroup } from "../kit/RowGroup";
import { Skeleton } from "../kit/Skeleton";

async function askAndRemove({ id, name }: Seat): Promise<void> {
  const question = { title: t("removeTitle", { name }), message: t("removeMessage") };
  if (await confirm({ ...question, confirmLabel: t("removeConfirm"), destructive: true }))
    await (await household()).remove(id);
}

export function HouseholdPeople(): ReactNode {
  const me = useUser();
  const { data, error, reload } = useServerData<People>("/household/people");
  if (error) return <Banner icon="cloud-offline-outline" text={error.message} onPress={reload} />;
  if (!data) return <Skeleton cards={1} />;
  const { seats, invitations } = data;
  const mayRemove = seats[0]?.userId === me.id;

  return (
    <RowGroup title={t("people")}>
      {seats.map((seat) => (
        <ListRow
          key={seat.id}
          leading={<Avatar name={seat.name} />}
          title={seat.name}
          value={seat.userId === me.id ? t("you") : null}
          trailing={
            mayRemove &&
            seat.userId !== me.id && (
              <IconButton
                icon="person-remove-outline"
                tone="danger"
                label={t("remove", { name: seat.name })}
                onPress={() => askAndRemove(seat).then(reload)}
              />
            )
          }
        />
      ))}
      {invitations.length > 0 && (
        <ListRow
          icon="link-outline"
          title={t("unused", { count: invitations.length })}
          trailing={
            <Button
              look="quiet"
              label={t("withdraw")}
              onPress={() => api().delete("/household/invitations").then(reload)}
            />
          }
        />
      )}
    </RowGroup>
  );
}
