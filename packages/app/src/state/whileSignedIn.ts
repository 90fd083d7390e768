import { session } from "./deviceSession";

/** Starts something for the signed-in user, and returns the way to stop it. */
type Service = () => () => void;

const running = new Set<Service>();

/**
 * From now on, runs a service for whoever is signed in, and stops it when they sign out. An effect
 * cannot do this: React Native also unmounts every screen when the system closes the app.
 */
export function whileSignedIn(service: Service): void {
  if (running.has(service)) return;
  running.add(service);
  let stop: (() => void) | undefined;
  const restart = (): void => {
    stop?.();
    stop = session.current && service();
  };
  session.switches.add(restart);
  restart();
}
