import type { Bilingual } from "@nhip/shared/locale";
import { beginning } from "@nhip/shared/reading/phrases";
import type { RecordOf } from "@nhip/shared/records/resources";
import type { Role } from "@nhip/shared/records/viewer";
import { loginText } from "@nhip/shared/spellings";
import { isSameName } from "@nhip/shared/text";
import { runOnce } from "../db/statement";
import type { MembershipRow } from "../db/tables";
import type { Writing } from "../records/access";
import { createRecord } from "../records/edit";
import { findEntry } from "../records/rows";
import { storeDeleted } from "../records/store";

type Listed = RecordOf<"directory-entries">;

const POSITIONS: Record<Role, Bilingual> = {
  staff: { en: "Staff", vi: "Nhân viên" },
  sales: { en: "Sales", vi: "Kinh doanh" },
  manager: { en: "Manager", vi: "Quản lý" },
  admin: { en: "Admin", vi: "Quản trị viên" },
};
const LEADS = beginning(
  "(?:phó |tổng )*(?:giám đốc|chủ tịch)|(?:managing |general |deputy )?director|ceo",
);

/** Puts an invited person in the directory, unless `listed` has them. The entry leaves when they do. */
export async function listInDirectory(
  writing: Writing,
  membership: MembershipRow,
  listed: Listed[],
  position?: string | null,
): Promise<void> {
  const {
    id,
    companyId,
    invitedRole,
    invitedName: name,
    invitedEmail: email,
    invitedPhone: phone,
  } = membership;
  const sharesLogin = (entry: Listed): boolean =>
    entry.email?.toLowerCase() === email ||
    (phone !== null && !!entry.phone?.replace(/\D/g, "").includes(phone.slice(-9)));
  const isTheirs = (entry: Listed): boolean =>
    entry.id === membership.directoryId || (sharesLogin(entry) && isSameName(entry.name, name!));
  if (listed.some(isTheirs)) return;
  const { record } = await createRecord(writing, "directory-entries", {
    companyId,
    name,
    position: position ?? POSITIONS[invitedRole!][writing.locale],
    group: LEADS.test(position ?? "") ? "leadership" : "other",
    phone: phone && loginText(phone).replaceAll("\u00a0", " "),
    email,
  });
  await runOnce(writing.tx, (db) =>
    db.updateTable("memberships").set({ directoryId: record.id }).where("id", "=", id),
  );
}

export async function unlistFromDirectory(
  writing: Writing,
  { directoryId }: MembershipRow,
): Promise<void> {
  const entry = directoryId && (await findEntry(writing.tx, "directory-entries", directoryId));
  if (entry) await storeDeleted(writing, entry);
}
