/** Says that there may be news on the server. A push vendor could stand behind it; none does. */
export interface NotificationGateway {
  register(): void;
  onReceive(listener: () => void): () => void;
}

const INTERVAL_MS = 30_000;
const listeners = new Set<() => void>();
let timer: ReturnType<typeof setInterval> | undefined;

export const notificationGateway: NotificationGateway = {
  register() {
    timer ??= setInterval(() => listeners.forEach((listener) => listener()), INTERVAL_MS);
  },
  onReceive(listener) {
    listeners.add(listener);
    return () => listeners.delete(listener);
  },
};
