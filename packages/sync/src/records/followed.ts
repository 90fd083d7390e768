import type { Collection, Identified, Listener, ReadonlyCollection } from "./collection";

type Subscribe = (listener: Listener) => () => void;

const NONE: readonly never[] = [];

/** A subscription that moves to each new source, and reports the move as a change. */
export function followedSubscription(
  subscribe: (listener: Listener) => (() => void) | undefined,
  onSwitch: Subscribe,
): Subscribe {
  return (listener) => {
    let leave = subscribe(listener);
    const stopFollowing = onSwitch(() => {
      leave?.();
      leave = subscribe(listener);
      listener();
    });
    return () => {
      stopFollowing();
      leave?.();
    };
  };
}

/** One object that stands for whichever collection is current, and is empty while none is. */
export function followedReadonly<T extends Identified>(
  current: () => ReadonlyCollection<T> | undefined,
  onSwitch: Subscribe,
): ReadonlyCollection<T> {
  return {
    get: (id) => current()?.get(id),
    find: async (id) => current()?.find(id),
    isKnown: (id) => current()?.isKnown(id) ?? true,
    all: () => current()?.all() ?? NONE,
    load: async () => current()?.load() ?? NONE,
    isLoaded: () => current()?.isLoaded() ?? true,
    subscribe: followedSubscription((listener) => current()?.subscribe(listener), onSwitch),
  };
}

/** The same, with edits. They go to `required()`, which throws while there is no collection. */
export function followed<T extends Identified, Draft>(
  current: () => Collection<T, Draft> | undefined,
  required: () => Collection<T, Draft>,
  onSwitch: Subscribe,
): Collection<T, Draft> {
  return {
    ...followedReadonly(current, onSwitch),
    create: async (draft) => required().create(draft),
    createMany: async (drafts) => required().createMany(drafts),
    update: async (id, changedFields) => required().update(id, changedFields),
    remove: async (id) => required().remove(id),
    removeMany: async (ids) => required().removeMany(ids),
  };
}
