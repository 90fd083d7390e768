export { daysBetween } from "./days";
export { nextOccurrence } from "./events/nextOccurrence";
export { readTimetable } from "./family/pasting/readTimetable";
export { toLunar } from "./lunar/convert";
export { readVnd } from "./reading/amounts";
export { readContacts } from "./people/importPlan";
export { readVCards } from "./people/vcards";
export { readQuickLines } from "./work/quick/readQuickLines";
