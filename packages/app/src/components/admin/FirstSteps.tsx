import { type Href, router } from "expo-router";
import type { ReactNode } from "react";
import { useAdminCompany } from "../../state/admin/company";
import {
  companyRecords,
  localValue,
  memberRecords,
  useLocalValue,
  useRecords,
} from "../../state/records";
import { chooseCompany } from "../../state/session";
import { t } from "../../strings/moveIn";
import { AppText } from "../kit/AppText";
import { Button } from "../kit/Button";
import { IconButton } from "../kit/IconButton";
import { Column, Row } from "../kit/Layout";
import { ListRow } from "../kit/ListRow";
import { RowGroup } from "../kit/RowGroup";

const areStepsHidden = localValue("firstStepsHidden", false);

function Steps({
  companyId,
  colleagues,
  waiting,
}: {
  companyId: string;
  colleagues: number;
  waiting: number;
}): ReactNode {
  const hasTasks = useRecords(companyRecords("tasks")).records.length > 0;
  const done = { icon: "checkmark-circle" } as const;

  function open(href: Href): void {
    chooseCompany(companyId);
    router.push(href);
  }

  return (
    <Column gap={4}>
      <Row>
        <Column grow>
          <AppText role="heading" variant="heading">
            {t("firstSteps")}
          </AppText>
        </Column>
        <IconButton
          icon="close"
          tone="muted"
          label={t("hideSteps")}
          onPress={() => areStepsHidden.set(true)}
        />
      </Row>
      <RowGroup>
        <ListRow
          icon="people-outline"
          {...(colleagues > 0 && done)}
          title={t("importStaff")}
          subtitle={colleagues > 0 ? t("staffCount", { count: colleagues }) : t("fromSheet")}
          onPress={() => open("/admin/import-staff")}
        />
        <ListRow
          icon="grid-outline"
          {...(hasTasks && done)}
          title={t("importTasks")}
          subtitle={t("assignAtOnce")}
          onPress={() => open("/admin/import-tasks")}
        />
        {waiting > 0 && (
          <ListRow
            icon="qr-code-outline"
            title={t("handOut")}
            subtitle={t("waitingCount", { count: waiting })}
            onPress={() => open("/admin/links")}
          />
        )}
      </RowGroup>
      <Button
        look="quiet"
        icon="person-add-outline"
        label={t("invite")}
        onPress={() => open("/admin/invite")}
      />
    </Column>
  );
}

/** Leads a new company's admin in, until most colleagues have joined. */
export function FirstSteps(): ReactNode {
  const company = useAdminCompany();
  const { records } = useRecords(memberRecords);
  const hidden = useLocalValue(areStepsHidden);
  const colleagues = new Set(records.map(({ userId }) => userId)).size - 1;
  const waiting = records.filter(({ joined }) => !joined).length;
  if (
    !company ||
    hidden.status !== "ready" ||
    hidden.value ||
    colleagues < 0 ||
    waiting < colleagues / 2
  )
    return null;
  return <Steps companyId={company.id} colleagues={colleagues} waiting={waiting} />;
}
