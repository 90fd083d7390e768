import { router } from "expo-router";
import { useEffect } from "react";
import { offerShortcut } from "../../services/appShortcut";
import { entry } from "../../strings/peopleEntry";
import { useLocale } from "../preferences";

export function findByVoice(): void {
  router.navigate("/find?listen=1");
}

export function useFindShortcut(isSignedIn: boolean): void {
  const locale = useLocale();
  useEffect(
    () => (isSignedIn ? offerShortcut(entry("findSomeone"), findByVoice) : undefined),
    [isSignedIn, locale],
  );
}
