/** Lets the web app launch without a connection. Browsers allow that on HTTPS and localhost. */
export function keepOfflineCopy(): void {
  if (!__DEV__) navigator.serviceWorker?.register("/sw.js").catch(console.warn);
}
