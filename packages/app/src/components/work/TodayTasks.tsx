import { router } from "expo-router";
import { memo, type ReactNode } from "react";
import { useCompanies } from "../../state/session";
import { useTodaysTasks } from "../../state/work/useTodaysTasks";
import { t } from "../../strings/work";
import { SectionHead } from "../home/SectionHead";
import { AppText } from "../kit/AppText";
import { Button } from "../kit/Button";
import { Card } from "../kit/Card";
import { Icon } from "../kit/Icon";
import { Column, Row } from "../kit/Layout";
import { Skeleton } from "../kit/Skeleton";
import { LoadFailure } from "../records/LoadFailure";
import { useLoadingText } from "../sync/useLoadingText";
import { TaskCard } from "./TaskCard";

const MAX_CARDS = 4;
/** Home stays mounted behind other screens, where an edit must not draw all its cards again. */
const KeptCard = memo(TaskCard);

export function TodayTasks(): ReactNode {
  const companies = useCompanies();
  const { overdue, today, status, retry, companyOf } = useTodaysTasks();
  const isFirstSync = useLoadingText() !== undefined;
  if (companies.length === 0) return null;

  // A backlog must not push today's own work out of sight.
  const overdueShown = Math.max(MAX_CARDS / 2, MAX_CARDS - today.length);
  const shown = [...overdue.slice(0, overdueShown), ...today].slice(0, MAX_CARDS);
  const count = overdue.length + today.length;

  return (
    <Column>
      <SectionHead title={t("todayTitle")} link={t("allTasks")} href="/work" />
      {(status === "loading" || isFirstSync) && count === 0 && <Skeleton cards={1} />}
      {status === "failed" && <LoadFailure retry={retry} />}
      {status === "ready" && !isFirstSync && count === 0 && (
        <Card>
          <Row gap={12}>
            <Icon name="checkmark-done" tone="success" />
            <AppText tone="muted">{t("todayEmpty")}</AppText>
          </Row>
        </Card>
      )}
      {shown.map((task) => (
        <KeptCard key={task.id} task={task} under="today" note={companyOf(task)} />
      ))}
      {count > shown.length && (
        <Button
          look="soft"
          label={t("seeAll", { count })}
          onPress={() => router.push("/work/today")}
        />
      )}
    </Column>
  );
}
