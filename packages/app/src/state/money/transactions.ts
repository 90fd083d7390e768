import { transactionDefinition } from "@nhip/shared/money/records";
import { personalRecords } from "../records";

export const transactions = personalRecords(transactionDefinition);
