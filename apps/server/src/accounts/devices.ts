/** The first that matches counts. The phone apps name only their network library. */
const SYSTEMS = {
  iPad: /iPad/,
  iPhone: /iPhone|CFNetwork/,
  Android: /Android|okhttp/,
  Windows: /Windows/,
  Mac: /Macintosh/,
  Linux: /Linux/,
};

const PROGRAMS = {
  Nhịp: /CFNetwork|okhttp/,
  Zalo: /Zalo/,
  "Cốc Cốc": /coc_coc/,
  Edge: /Edg/,
  Firefox: /Firefox|FxiOS/,
  Chrome: /Chrome|CriOS/,
  Safari: /Safari/,
};

/** Enough of a `User-Agent` for someone to tell their own devices apart, such as "Windows · Chrome". */
export function deviceOf(userAgent: string): string | null {
  const names = [SYSTEMS, PROGRAMS].flatMap(
    (patterns) =>
      Object.entries(patterns).find(([, pattern]) => pattern.test(userAgent))?.[0] ?? [],
  );
  return names.join(" · ") || null;
}
