import { isPhoto } from "@nhip/shared/records/attachment";
import { can } from "@nhip/shared/records/rights";
import type { Task } from "@nhip/shared/records/task";
import type { TimelineEntry } from "@nhip/shared/work/timeline";
import { router } from "expo-router";
import { type ReactNode, useState } from "react";
import { useRecords } from "../../../state/records";
import { useViewer } from "../../../state/session";
import { refusedEdits } from "../../../state/sync";
import { useNames } from "../../../state/work/names";
import { useCompanyDay } from "../../../state/work/time";
import { useTimeline } from "../../../state/work/useTimeline";
import { t } from "../../../strings/timeline";
import { formatCount } from "../../../ui/format";
import { PhotoViewer } from "../../files/PhotoViewer";
import { AppText } from "../../kit/AppText";
import { Banner } from "../../kit/Banner";
import { Button } from "../../kit/Button";
import { Chip } from "../../kit/Chip";
import { Column, Row } from "../../kit/Layout";
import { SectionLabel } from "../../kit/SectionLabel";
import { LoadFailure } from "../../records/LoadFailure";
import { whenText } from "../whenText";
import { changeText } from "./changeText";
import { EventLine } from "./EventLine";
import { MessageBubble } from "./MessageBubble";

const FIRST_SHOWN = 15;
const MORE_SHOWN = 40;

const filesIn = (entry: TimelineEntry) => (entry.kind === "message" ? entry.files : []);

/** Comments, files, changes and ticks in one list. Only the latest are drawn until more are asked for. */
export function Timeline({ task }: { task: Task }): ReactNode {
  const { entries, lacksChanges, status, retry } = useTimeline(task);
  const viewer = useViewer(task.companyId);
  const wording = { ...useNames(), ...useCompanyDay(task.companyId) };
  const refusedCount = useRecords(refusedEdits).records.filter(
    ({ fields }) => fields.taskId === task.id,
  ).length;
  const [count, setCount] = useState(FIRST_SHOWN);
  const [isFilesOnly, setFilesOnly] = useState(false);
  const [openPhotoId, setOpenPhotoId] = useState<string>();

  const files = entries.flatMap(filesIn);
  const listed = isFilesOnly ? entries.filter((entry) => filesIn(entry).length > 0) : entries;
  const earlier = listed.length - count;
  const captionOf = (userId: string, at: string): string =>
    `${wording.memberName(userId)} · ${whenText(at, wording.today, wording.timeZone)}`;

  function draw(entry: TimelineEntry): ReactNode {
    const caption = captionOf(entry.userId, entry.at);
    if (entry.kind === "tick")
      return (
        <EventLine
          key={entry.key}
          isTick
          caption={caption}
          text={t("ticked", { step: entry.step })}
        />
      );
    if (entry.kind === "change")
      return (
        <EventLine key={entry.key} caption={caption} {...changeText(entry.change, task, wording)} />
      );
    return (
      <MessageBubble
        key={entry.key}
        message={entry}
        task={task}
        caption={caption}
        memberName={wording.memberName}
        onOpenPhoto={setOpenPhotoId}
      />
    );
  }

  return (
    <Column gap={12}>
      <Row>
        <Column grow>
          <SectionLabel>{t("activity")}</SectionLabel>
        </Column>
        {(isFilesOnly || (files.length > 0 && earlier > 0)) && (
          <Chip
            icon="attach"
            label={t("filesOnly")}
            count={files.length}
            selected={isFilesOnly}
            onPress={() => setFilesOnly(!isFilesOnly)}
          />
        )}
      </Row>
      {status === "failed" && <LoadFailure retry={retry} />}
      {earlier > 0 && (
        <Button
          look="quiet"
          label={t("earlier", { total: formatCount(earlier) })}
          onPress={() => setCount(count + MORE_SHOWN)}
        />
      )}
      {listed.slice(-count).map(draw)}
      {lacksChanges && (
        <AppText variant="caption" tone="muted" center>
          {t("lacksChanges")}
        </AppText>
      )}
      {refusedCount > 0 && (
        <Banner
          tone="danger"
          icon="alert-circle-outline"
          text={t("refused", { count: refusedCount })}
          onPress={() => router.push("/sync")}
        />
      )}
      <PhotoViewer
        photos={files.filter(isPhoto)}
        openId={openPhotoId}
        onOpen={setOpenPhotoId}
        captionOf={({ creatorId, createdAt }) => captionOf(creatorId, createdAt)}
        mayRemove={(photo) => can(viewer, "delete", "attachments", photo, task)}
      />
    </Column>
  );
}
