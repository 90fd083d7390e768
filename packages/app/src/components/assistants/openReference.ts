import { FORM, type FormName } from "@nhip/shared/assistants/formLinks";
import type { Reference } from "@nhip/shared/assistants/records";
import { type Href, router } from "expo-router";
import { openFilledForm } from "../../state/formPreset";

const RECORDS: Record<string, string> = {
  tasks: "/work",
  classes: "/family/class",
  exams: "/family/exam",
  appointments: "/family/appointment",
  events: "/events",
  places: "/places",
  transactions: "/money",
};
const FORMS: Record<FormName, string> = {
  task: "/work/quick",
  transaction: "/money/form",
  exam: "/family/exam/edit",
  appointment: "/family/appointment/edit",
  class: "/family/class/edit",
  event: "/events/edit",
};

/** Opens the record that an answer rests on, or the form that a command filled in. */
export function openReference({ type, id, evidence }: Reference): void {
  if (type === FORM) {
    openFilledForm(
      FORMS[id as FormName],
      Object.fromEntries(evidence.map(({ field, text }) => [field, text])),
    );
    return;
  }
  const prospects = evidence[0]?.field === "contact" ? "prospect-contacts" : "prospect-companies";
  router.push(`${RECORDS[type] ?? `/records/${prospects}`}/${encodeURIComponent(id)}` as Href);
}
