/** A browser may erase a site's storage: Safari does after a week without a visit. */
export interface BrowserStorage {
  /** Resolves to whether the browser promises to keep it. */
  askToKeep(): Promise<boolean>;
  /** Whether the server's cookie says that this user, or anyone, kept personal data here. */
  hasMark(userId?: string): boolean;
  forgetMark(userId: string): void;
  /** Call it at launch: a browser offers to install the app once, early. */
  watchForInstallOffer(): void;
  /** Opens the browser's own question. Resolves to false where it has none. */
  install(): Promise<boolean>;
}
