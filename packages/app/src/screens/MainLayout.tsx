import { useValue } from "@legendapp/state/react";
import { Stack } from "expo-router";
import type { ReactNode } from "react";
import { HEADERLESS, translatedScreen } from "../components/shell/stackOptions";
import { useUserServices } from "../hooks/useUserServices";
import { useFindShortcut } from "../state/people/useFindShortcut";
import { session$ } from "../state/session";

/** A link straight to a record still has Home behind it. */
export const mainSettings = { anchor: "index" };

export function MainLayout(): ReactNode {
  const userId = useValue(() => session$.me.get()?.user.id);
  useUserServices(userId);
  useFindShortcut(userId !== undefined);
  if (!userId) return null;
  return <Stack key={userId} screenOptions={HEADERLESS} screenLayout={translatedScreen} />;
}
