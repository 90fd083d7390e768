import { addListener, initial, setItems } from "expo-quick-actions";

/** The action that launched the app stays set for as long as it runs, and counts once. */
let launchedBy = initial;

/** Offers one action when the app's icon is held. Returns what stops listening for it. */
export function offerShortcut(title: string, onChosen: () => void): () => void {
  setItems([{ id: "find", title, icon: "symbol:mic" }]).catch(console.warn);
  if (launchedBy) setTimeout(onChosen);
  launchedBy = undefined;
  const subscription = addListener(onChosen);
  return () => subscription.remove();
}
