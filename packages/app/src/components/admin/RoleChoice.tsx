import { type Role, ROLES } from "@nhip/shared/records/viewer";
import type { ReactNode } from "react";
import { t } from "../../strings/admin";
import { ListRow } from "../kit/ListRow";
import { RowGroup } from "../kit/RowGroup";

interface Props {
  value: Role;
  onChange: (role: Role) => unknown;
}

export function RoleChoice({ value, onChange }: Props): ReactNode {
  return (
    <RowGroup title={t("role")}>
      {ROLES.map((role) => (
        <ListRow
          key={role}
          title={t(role)}
          subtitle={t(`${role}Hint`)}
          checked={role === value}
          onPress={() => role !== value && onChange(role)}
        />
      ))}
    </RowGroup>
  );
}
