import { router } from "expo-router";
import type { ReactNode } from "react";
import { useCompanies, useMe } from "../../state/session";
import { t } from "../../strings/home";
import { Banner } from "../kit/Banner";
import { ListRow } from "../kit/ListRow";
import { RowGroup } from "../kit/RowGroup";

/** Leads a partner to what they came for, and tells anyone else why the company's modules are gone. */
export function NoCompanyBanner(): ReactNode {
  const { household } = useMe();
  if (useCompanies().length > 0) return null;
  if (!household) return <Banner tone="accent" text={t("noCompany")} />;
  return (
    <RowGroup>
      <ListRow
        icon="people-outline"
        title={t("sharedFamily")}
        subtitle={t("sharedFamilyHint")}
        onPress={() => router.push("/family")}
      />
    </RowGroup>
  );
}
