import { lifeEventDefinition } from "@nhip/shared/events/records";
import { personalRecords } from "../records";

export const lifeEvents = personalRecords(lifeEventDefinition);
