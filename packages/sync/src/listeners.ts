export class Listeners<Event = void> {
  private readonly all = new Set<(event: Event) => void>();

  /** Returns the function that unsubscribes. */
  readonly add = (listener: (event: Event) => void): (() => void) => {
    this.all.add(listener);
    return () => void this.all.delete(listener);
  };

  readonly emit = (event: Event): void => {
    for (const listener of this.all) listener(event);
  };
}
