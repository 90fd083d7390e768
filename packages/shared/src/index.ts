export { daysBetween } from "./days";
