import type { Birthday } from "@nhip/shared/people/birthdays";
import { type ImportPlan, ImportPlanner } from "@nhip/shared/people/importPlan";
import type { Imported } from "@nhip/shared/people/mergeCard";
import { VCardError } from "@nhip/shared/people/vcardLines";
import { type ContactCard, readContactCards } from "@nhip/shared/people/vcards";
import { files } from "../../services/files";
import { t } from "../../strings/peopleImport";
import { today$ } from "../clock";
import { lifeEvents } from "../events/records";
import { currentLocale } from "../preferences";
import { people } from "./records";

const MAX_MEGABYTES = 50;
const MAX_CARDS = 20_000;
const STEPS_BETWEEN_FRAMES = 500;

export async function pickContactFile(): Promise<ContactCard[] | undefined> {
  const file = await files.pick();
  if (!file) return undefined;
  if (file.size > MAX_MEGABYTES * 2 ** 20)
    throw new Error(t("fileTooLarge", { megabytes: MAX_MEGABYTES }));
  try {
    return readContactCards(await file.text());
  } catch (error) {
    throw error instanceof VCardError ? new Error(error.wording[currentLocale()]) : error;
  }
}

export async function planImport(
  cards: ContactCard[],
  onProgress: (fraction: number) => void,
): Promise<ImportPlan> {
  if (cards.length > MAX_CARDS) throw new Error(t("tooMany", { count: MAX_CARDS }));
  const planner = new ImportPlanner(today$.peek());
  const steps = [
    ...(await people.load()).map((person) => () => planner.know(person)),
    ...cards.map((card) => () => planner.add(card)),
  ];
  for (const [index, step] of steps.entries()) {
    if (index % STEPS_BETWEEN_FRAMES === 0) {
      onProgress(index / steps.length);
      await new Promise((resolve) => setTimeout(resolve));
    }
    step();
  }
  return planner.finish();
}

export async function saveImport(persons: Imported[], birthdays: Birthday[]): Promise<void> {
  // Birthdays first: if the people then fail, trying again adds no birthday twice.
  await lifeEvents.createMany(
    birthdays.map((birthday) => ({ ...birthday, kind: "birthday", repeatYearly: true })),
  );
  await people.createMany(persons);
}
