export { daysBetween } from "./days";
export { nextOccurrence } from "./events/nextOccurrence";
export { toLunar } from "./lunar/convert";
