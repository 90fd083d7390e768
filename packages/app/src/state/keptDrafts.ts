/*
 * When the server ends a sign-in, every screen closes at once. What was being typed is then stored
 * with that user's own values, and its screen opens again after their next sign-in.
 */
import { createQueue } from "@nhip/shared/queue";
import { type Href, router } from "expo-router";
import { useRoute } from "expo-router/react-navigation";
import { useEffect, useEffectEvent } from "react";
import { session } from "./deviceSession";
import { localValue } from "./localValues";

interface Kept {
  /** The screen to open again. */
  href?: Href;
  drafts: Record<string, unknown>;
}

const kept = localValue<Kept>("keptDrafts", { drafts: {} });
/** In the order in which their screens opened. */
const mounted = new Map<string, { href: Href; read(): unknown }>();

function keepDrafts(): void {
  const typed = [...mounted]
    .map(([key, { href, read }]) => ({ key, href, draft: read() }))
    .filter(({ draft }) => draft !== undefined);
  const drafts = Object.fromEntries(typed.map(({ key, draft }) => [key, draft]));
  if (typed.length > 0) kept.set({ href: typed.at(-1)?.href, drafts }).catch(console.warn);
}

/** Opens the screen that the last sign-in ended on, and watches this one. Returns the way to stop. */
export function resumeDrafts(): () => void {
  async function reopen(): Promise<void> {
    const { href, drafts } = await kept.read();
    if (!href) return;
    await kept.set({ drafts });
    router.push(href);
  }
  reopen().catch(console.warn);
  return session.state$.hasExpired.onChange(({ value }) => value && keepDrafts());
}

const inTurn = createQueue();

async function take(key: string): Promise<unknown> {
  const { [key]: draft, ...drafts } = (await kept.read()).drafts;
  if (draft !== undefined) await kept.set({ drafts });
  return draft;
}

/** Carries what is typed through an ended sign-in. `read` gives JSON, or undefined for nothing. */
export function useKeptDraft<T>(
  name: string,
  read: () => T | undefined,
  restore: (draft: T) => void,
): void {
  const route = useRoute();
  const key = `${route.name} ${JSON.stringify(route.params ?? {})} ${name}`;
  const latest = useEffectEvent(read);
  const receive = useEffectEvent(restore);
  const hrefNow = useEffectEvent(() => {
    return { pathname: `/${route.name.replace(/\/index$/, "")}`, params: route.params } as Href;
  });

  useEffect(() => {
    mounted.set(key, { href: hrefNow(), read: () => latest() });
    inTurn(() => take(key)).then(
      (draft) => draft !== undefined && receive(draft as T),
      console.warn,
    );
    return () => void mounted.delete(key);
  }, [key]);
}
