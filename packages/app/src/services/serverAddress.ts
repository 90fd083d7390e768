/** The only server that this build can talk to. A phone has none: its user names one. */
export const ownServer: string | null = null;
