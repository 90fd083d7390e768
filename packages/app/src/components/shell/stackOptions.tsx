import { Fragment, type ReactElement, type ReactNode } from "react";
import { useLocale } from "../../state/preferences";

export const HEADERLESS = {
  headerShown: false,
  // iOS 26 would go back on a swipe from anywhere, which is how a week turns and a row closes.
  fullScreenGestureEnabled: false,
};

function RemountOnLanguage({ children }: { children: ReactNode }): ReactNode {
  return <Fragment key={useLocale()}>{children}</Fragment>;
}

/** Draws each screen afresh when the language changes. A nested stack is left, to keep its history. */
export function translatedScreen({
  route,
  children,
}: {
  route: { name: string };
  children: ReactElement;
}): ReactElement {
  return route.name === "(main)" ? children : <RemountOnLanguage>{children}</RemountOnLanguage>;
}
