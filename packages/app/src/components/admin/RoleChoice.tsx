import { isHead, type ManagerScope, type Role } from "@nhip/shared/records/viewer";
import type { ReactNode } from "react";
import { t } from "../../strings/admin";
import { ListRow } from "../kit/ListRow";
import { RowGroup } from "../kit/RowGroup";

export interface Rank {
  role: Role;
  scope?: ManagerScope;
}

const RANKS = {
  staff: { role: "staff", scope: "company" },
  sales: { role: "sales", scope: "company" },
  head: { role: "manager", scope: "team" },
  manager: { role: "manager", scope: "company" },
  admin: { role: "admin", scope: "company" },
} as const;

type RankName = keyof typeof RANKS;

function nameOf(rank: Rank): RankName {
  return isHead(rank) ? "head" : rank.role;
}

export function rankText(rank: Rank): string {
  return t(nameOf(rank));
}

interface Props {
  value: Rank & { teamId?: string | null };
  onChange: (rank: Required<Rank>) => unknown;
}

export function RoleChoice({ value, onChange }: Props): ReactNode {
  const chosen = nameOf(value);
  return (
    <RowGroup
      title={t("role")}
      footer={chosen === "head" && !value.teamId ? t("headNeedsTeam") : undefined}
    >
      {(Object.keys(RANKS) as RankName[]).map((name) => (
        <ListRow
          key={name}
          title={t(name)}
          subtitle={t(`${name}Hint`)}
          checked={name === chosen}
          onPress={() => name !== chosen && onChange(RANKS[name])}
        />
      ))}
    </RowGroup>
  );
}
