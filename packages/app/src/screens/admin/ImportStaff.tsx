import type { MembersPreview } from "@nhip/shared/api/imports";
import { changedFields } from "@nhip/shared/records/edits";
import { loginText } from "@nhip/shared/spellings";
import { type ReactNode, useState } from "react";
import { type AdminProps, forAdmins } from "../../components/admin/forAdmins";
import { ImportScreen } from "../../components/imports/ImportScreen";
import { PersonEditor } from "../../components/imports/RowEditors";
import { RowGroup } from "../../components/kit/RowGroup";
import { SwitchRow } from "../../components/kit/SwitchRow";
import { useSheet } from "../../state/imports/useSheet";
import { t } from "../../strings/moveIn";
import { joinFacts } from "../../ui/joinFacts";

function Import({ company }: AdminProps): ReactNode {
  const sheet = useSheet<MembersPreview["rows"][number]>("members", company.id);
  const [inDirectory, setInDirectory] = useState(true);
  const controls = (
    <RowGroup>
      <SwitchRow
        title={t("inDirectory")}
        subtitle={t("inDirectoryHint")}
        value={inDirectory}
        onChange={setInDirectory}
      />
    </RowGroup>
  );
  return (
    <ImportScreen
      title={t("importStaff")}
      companyName={company.name}
      sheet={sheet}
      options={{ controls, values: { inDirectory } }}
      describe={({ name, position, team, phone, email }) => ({
        title: name,
        facts: joinFacts(position, team, phone && loginText(phone), email),
      })}
      renderEditor={(row, close) => (
        <PersonEditor
          row={row}
          onLeaveOut={() => {
            sheet.correct([row], () => ({ skip: true }));
            close();
          }}
          onDone={(edit) => {
            sheet.correct([row], () => ({
              ...changedFields(row, { ...row, ...edit }),
              skip: false,
              problems: [],
            }));
            close();
          }}
        />
      )}
    />
  );
}

export const ImportStaff = forAdmins(Import);
