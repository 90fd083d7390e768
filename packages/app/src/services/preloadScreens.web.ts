import { ctx as routes } from "expo-router/_ctx";

const LIKELY = ["/work/[id]", "/work/new", "/find"];
/** Home's own records come first. */
const DELAY_MS = 500;

/** React holds back a screen that it had to wait for by 300 ms, so the likely ones are fetched early. */
export async function preloadScreens(modules: string[]): Promise<void> {
  await new Promise((resolve) => setTimeout(resolve, DELAY_MS));
  const files = [...modules, ...LIKELY].flatMap((href) => [
    `./(main)${href}.tsx`,
    `./(main)${href}/index.tsx`,
  ]);
  for (const file of files.filter((one) => routes.keys().includes(one))) {
    await new Promise((resolve) => (window.requestIdleCallback ?? setTimeout)(resolve));
    await routes(file);
  }
}
