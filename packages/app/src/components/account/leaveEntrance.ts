import { router } from "expo-router";
import { session$ } from "../../state/session";

/** Goes Home or to Sign-in, and leaves no used link behind to go back to. */
export function leaveEntrance(): void {
  // After the root layout has drawn the routes that a new sign-in opens.
  setTimeout(() => router.dismissTo(session$.status.peek() === "signedIn" ? "/" : "/sign-in"));
}
