import { CompanyStore } from "../company/companyStore";
import { HouseholdTables } from "../household/state";
import { LocalValues } from "../personal/localValues";
import { PersonalStore } from "../personal/personalStore";
import { Table } from "../records/table";
import type { Disk, Unreadable } from "../storage/disk";

/** Everything that this device keeps for one user. Its tables' names start with their id. */
export interface Account {
  userId: string;
  company: CompanyStore;
  personal: PersonalStore;
  household: HouseholdTables;
  values: LocalValues;
  /** What was found damaged and set aside. */
  unreadable: Table<Unreadable>;
}

export async function openAccount(disk: Disk, userId: string): Promise<Account> {
  const [company, personal] = await Promise.all([
    CompanyStore.open(disk, userId),
    PersonalStore.open(disk, userId),
  ]);
  const unreadable = new Table<Unreadable>(disk, `${userId}/unreadable`);
  const household = new HouseholdTables(disk, userId);
  return {
    userId,
    company,
    personal,
    household,
    values: new LocalValues(disk, userId),
    unreadable,
  };
}
