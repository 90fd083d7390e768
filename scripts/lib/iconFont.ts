import { join } from "node:path";
import subsetFont from "subset-font";
import { MOBILE, ROOT } from "./run";

const ICONS = join(ROOT, "node_modules/@expo/vector-icons/build/vendor/react-native-vector-icons");
const SUBSET = join(MOBILE, "generated", "Ionicons.ttf");
/** Icons are drawn by their code, so the ligatures of their names can go. */
const WITHOUT_LIGATURES = { noLayoutClosure: true };

/** Writes a font of the icons whose names stand in quotes in the source, and returns its path. */
export async function writeIconFont(): Promise<string> {
  const glyphs = new Map<string, number>(
    Object.entries(await Bun.file(join(ICONS, "glyphmaps/Ionicons.json")).json()),
  );
  const used = new Set<number>();
  for (const path of new Bun.Glob("packages/*/src/**/*.{ts,tsx}").scanSync(ROOT)) {
    for (const [word] of (await Bun.file(join(ROOT, path)).text()).matchAll(
      /(?<=")[a-z-]+(?=")/g,
    )) {
      if (glyphs.has(word)) used.add(glyphs.get(word)!);
    }
  }
  const whole = Buffer.from(await Bun.file(join(ICONS, "Fonts/Ionicons.ttf")).bytes());
  await Bun.write(
    SUBSET,
    await subsetFont(whole, String.fromCodePoint(...used), WITHOUT_LIGATURES),
  );
  return SUBSET;
}
