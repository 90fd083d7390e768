import type { Tabs } from "@nhip/sync/device";

const channel = new BroadcastChannel("nhip");

export const tabs: Tabs = {
  // Plain HTTP has no locks. Two tabs may then send one edit twice, and the server applies it once.
  lock: (name, job) => navigator.locks?.request(`nhip/${name}`, job) ?? job(),
  announce: (changed) => channel.postMessage(changed),
  onAnnounce: (listener) => channel.addEventListener("message", ({ data }) => listener(data)),
};
