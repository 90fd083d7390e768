export { FirstSteps as InviteCard } from "./FirstSteps";
