import type { Invitation } from "@nhip/shared/api/accounts";
import type { Page } from "@nhip/shared/api/sync";
import { loginText } from "@nhip/shared/spellings";
import type { ReactNode } from "react";
import { useServerData } from "../../hooks/useServerData";
import { useToday } from "../../state/clock";
import { confirm } from "../../state/confirm";
import { api } from "../../state/session";
import { t } from "../../strings/admin";
import { formatInstant } from "../../ui/format";
import { Banner } from "../kit/Banner";
import { IconButton } from "../kit/IconButton";
import { ListRow } from "../kit/ListRow";
import { RowGroup } from "../kit/RowGroup";
import { rankText } from "./RoleChoice";

export function PendingInvitations({ companyId }: { companyId: string }): ReactNode {
  const today = useToday();
  const { data, error, reload } = useServerData<Page<Invitation>>(
    `/invitations?companyId=${companyId}`,
  );

  async function withdraw({ id, name }: Invitation): Promise<void> {
    const confirmed = await confirm({
      title: t("withdrawTitle", { name }),
      message: t("withdrawMessage"),
      confirmLabel: t("withdraw"),
      destructive: true,
    });
    if (confirmed) await api().delete(`/invitations/${id}`).finally(reload);
  }

  if (error) return <Banner icon="cloud-offline-outline" text={error.message} onPress={reload} />;
  return (
    <RowGroup title={t("pending")}>
      {data?.items.map((invitation) => (
        <ListRow
          key={invitation.id}
          title={invitation.name}
          subtitle={[
            `${rankText(invitation)} · ${invitation.email ?? loginText(invitation.phone ?? "")}`,
            t("expires", { time: formatInstant(invitation.expiresAt, today) }),
          ].join("\n")}
          trailing={
            <IconButton
              icon="close-circle-outline"
              tone="danger"
              label={t("withdrawFor", { name: invitation.name })}
              onPress={() => withdraw(invitation)}
            />
          }
        />
      ))}
    </RowGroup>
  );
}
