import type { Member } from "@nhip/shared/api/accounts";
import type { PersonalDefinition, PersonalDraft } from "@nhip/shared/personal/define";
import type { DraftOf, RecordOf, ResourceName } from "@nhip/shared/records/resources";
import { obtain } from "@nhip/sync/maps";
import type { PersonalStore } from "@nhip/sync/personal/personalStore";
import type { Collection, Identified, ReadonlyCollection } from "@nhip/sync/records/collection";
import { followed, followedReadonly } from "@nhip/sync/records/followed";
import type { Account } from "@nhip/sync/session/account";
import { session } from "./deviceSession";

export {
  combinedLoading,
  type LoadStatus,
  useFoundRecord,
  useOpenedRecord,
  useRecord,
  useRecords,
  useRecordsWhere,
} from "../hooks/useRecords";
export { type LocalValue, localValue, useLocalValue } from "./localValues";
export { useUnsent } from "./sync";
export type { Collection, ReadonlyCollection };

const collections = new Map<string, unknown>();

/** The same object every time. It follows whoever is signed in, so it may be kept in a constant. */
function ofSignedInUser<T extends Identified, Draft>(
  key: string,
  pick: (account: Account) => Collection<T, Draft>,
): Collection<T, Draft> {
  const make = () =>
    followed(
      () => session.current && pick(session.current),
      () => pick(session.signedIn()),
      session.switches.add,
    );
  return obtain(collections, key, make) as Collection<T, Draft>;
}

/** The records of all the user's companies together. */
export function companyRecords<R extends ResourceName>(
  type: R,
): Collection<RecordOf<R>, DraftOf<R>> {
  return ofSignedInUser(`company/${type}`, ({ company }) => company.records(type));
}

export function personalRecords<T extends Identified, Input>(
  definition: PersonalDefinition<T, Input>,
): Collection<T, PersonalDraft<Input>> {
  return ofSignedInUser(`personal/${definition.name}`, ({ personal }) =>
    personal.collection(definition),
  );
}

/** One for each company that a user belongs to: `id` is the membership's, `userId` the person's. */
export const memberRecords: ReadonlyCollection<Member> = followedReadonly(
  () => session.current?.company.members,
  session.switches.add,
);

/** The signed-in user's personal records as a whole, for backup and restore. */
export function personalStore(): PersonalStore {
  return session.signedIn().personal;
}
