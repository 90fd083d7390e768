export { daysBetween } from "./days";
export { nextOccurrence } from "./events/nextOccurrence";
export { toLunar } from "./lunar/convert";
export { readVnd } from "./reading/amounts";
export { readVCards } from "./people/vcards";
export { readQuickLines } from "./work/quick/readQuickLines";
