import { router } from "expo-router";

export function goHome(): void {
  router.dismissTo("/");
}

/** A screen opened by its address has nothing behind it. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace("/");
}

export function openGuide(code: string): void {
  router.push({ pathname: "/guide/[code]", params: { code } });
}
