import { useValue } from "@legendapp/state/react";
import { SplashScreen, Stack } from "expo-router";
import { type ReactNode, useEffect } from "react";
import { Providers } from "../components/shell/Providers";
import { HEADERLESS, translatedScreen } from "../components/shell/stackOptions";
import { showError } from "../services/toast";
import { launch, themed$ } from "../state/launch";
import { session$ } from "../state/session";

void SplashScreen.preventAutoHideAsync();
launch().catch(showError);

export function RootLayout(): ReactNode {
  const isThemed = useValue(themed$);
  const status = useValue(session$.status);
  const isReady = isThemed && status !== "starting";
  useEffect(() => {
    if (isReady) void SplashScreen.hideAsync();
  }, [isReady]);
  if (!isReady) return null;

  return (
    <Providers>
      <Stack screenOptions={HEADERLESS} screenLayout={translatedScreen}>
        <Stack.Protected guard={status === "signedIn"}>
          <Stack.Screen name="(main)" />
        </Stack.Protected>
        <Stack.Protected guard={status === "signedOut"}>
          <Stack.Screen name="sign-in" />
        </Stack.Protected>
        <Stack.Screen name="guide/[code]" options={{ presentation: "fullScreenModal" }} />
      </Stack>
    </Providers>
  );
}
