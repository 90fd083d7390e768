import { observable, ObservableHint } from "@legendapp/state";
import { useValue } from "@legendapp/state/react";
import type { Point } from "@nhip/shared/places/coordinates";
import { useEffect } from "react";
import { AppState } from "react-native";
import { locate, type Whereabouts } from "../../services/location";
import { openSystemSettings } from "../../services/systemSettings";
import { t } from "../../strings/places";

/** Held in memory only. Undefined until the first answer. */
const whereabouts$ = observable<Whereabouts | undefined>();

async function refresh(ask: boolean): Promise<Whereabouts> {
  const found = await locate(ask);
  whereabouts$.set(typeof found === "string" ? found : ObservableHint.opaque(found));
  return found;
}

/** Looks without prompting, when the screen opens and on each return to the app. */
export function useFreshWhereabouts(): Whereabouts | undefined {
  useEffect(() => {
    void refresh(false);
    const subscription = AppState.addEventListener("change", (state) => {
      if (state === "active") void refresh(false);
    });
    return () => subscription.remove();
  }, []);
  return useValue(whereabouts$);
}

export function useHere(): Point | undefined {
  const whereabouts = useValue(whereabouts$);
  return typeof whereabouts === "object" ? whereabouts : undefined;
}

export async function askWhereabouts(): Promise<Point | undefined> {
  const found = await refresh(true);
  if (found === "unavailable") throw new Error(t("noLocation"));
  if (found === "blocked") await openSystemSettings();
  return typeof found === "object" ? found : undefined;
}
