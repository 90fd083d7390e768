import { simulate, type Tally } from "./simulation";

/** `bun apps/server/simulation/run.ts [COUNT] [FIRST_SEED]` */
const [count = 100, first = 1] = process.argv.slice(2).map(Number);
const total: Tally & { failed: number } = {
  edits: 0,
  refused: 0,
  files: 0,
  kills: 0,
  lostKeys: 0,
  failed: 0,
};

for (let seed = first; seed < first + count; seed++) {
  try {
    const { edits, refused, files, kills, lostKeys } = await simulate(seed);
    total.edits += edits;
    total.refused += refused;
    total.files += files;
    total.kills += kills;
    total.lostKeys += lostKeys;
  } catch (error) {
    total.failed++;
    console.error(`Seed ${seed}:`, count === 1 ? error : (error as Error).message.split("\n")[0]);
  }
  if ((seed - first + 1) % 500 === 0)
    console.log(`${seed - first + 1} seeds`, JSON.stringify(total));
}
console.log(`Seeds ${first} to ${first + count - 1}`, JSON.stringify(total));
process.exitCode = total.failed > 0 ? 1 : 0;
