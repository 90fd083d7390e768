export const ownServer: string | null = location.origin;
