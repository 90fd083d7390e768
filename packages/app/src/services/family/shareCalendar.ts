import type { Day } from "@nhip/shared/days";
import { calendarFile } from "@nhip/shared/family/calendarFile";
import type { Family } from "@nhip/shared/family/memberDay";
import { t } from "../../strings/family";
import { moduleName } from "../../strings/modules";
import { joinFacts } from "../../ui/joinFacts";
import { files } from "../files";
import { newId } from "../ids";
import { deviceTimeZone } from "../timeZone";

/** ical-generator calls `crypto.randomUUID`, which Hermes and pages served over plain HTTP lack. */
function provideRandomUuid(): void {
  const scope = globalThis as { crypto?: { randomUUID?: () => string } };
  scope.crypto ??= {};
  scope.crypto.randomUUID ??= newId;
}

export function shareCalendar(family: Family, from: Day): Promise<void> {
  provideRandomUuid();
  const content = calendarFile(family, from, deviceTimeZone(), {
    name: moduleName("family"),
    classTitle: ({ subject, kind }, { name }) =>
      `${name}: ${joinFacts(subject, kind === "extra" && t("extra"))}`,
    classNote: ({ teacher, collector }) =>
      joinFacts(
        teacher && `${t("teacher")}: ${teacher}`,
        collector && `${t("collector")}: ${collector}`,
      ),
    examTitle: ({ subject, examKind, time }, { name }) =>
      `${name}: ${joinFacts(subject, t(examKind), time)}`,
  });
  return files.share({ name: `nhip-${from}.ics`, mimeType: "text/calendar", content });
}
