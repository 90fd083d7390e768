import type { ReactNode } from "react";
import { useState } from "react";
import { KindModule } from "../../components/company/KindModule";
import { directoryKind } from "../../components/handbook/directoryKind";
import { IconButton } from "../../components/kit/IconButton";
import { PickerSheet } from "../../components/kit/PickerSheet";
import { askAi } from "../../components/shell/askAi";
import { usePage } from "../../hooks/usePage";
import { useMe } from "../../state/session";
import { common } from "../../strings/common";
import { t } from "../../strings/company";

export function Directory(): ReactNode {
  const [page, onPage] = usePage(["all", "leadership", "admin"]);
  const pages = [
    { key: "all", label: common("all"), icon: "people-outline" },
    {
      key: "leadership",
      label: t("leadership"),
      shortLabel: t("leadershipShort"),
      icon: "ribbon-outline",
    },
    {
      key: "admin",
      label: t("admin"),
      shortLabel: t("adminShort"),
      icon: "file-tray-full-outline",
    },
  ] as const;
  const { companies } = useMe();
  const options = [
    ...(companies.length > 1 ? [{ value: null, label: t("wholeGroup") }] : []),
    ...companies.map(({ id, name }) => ({ value: id, label: name })),
  ];
  const [companyId, setCompanyId] = useState(options[0]?.value ?? null);
  const [isPicking, setPicking] = useState(false);
  const pick = (): void => setPicking(true);

  return (
    <KindModule
      module="directory"
      kind={directoryKind}
      tabs={{ pages, page, onPage }}
      pageOf={({ group }) => (group === "other" ? "all" : group)}
      preset={page === "all" ? undefined : { group: page }}
      scope={{
        companyId,
        titleProps: {
          subtitle: options.find(({ value }) => value === companyId)?.label,
          onTitlePress: pick,
        },
      }}
      round={{ label: t("chooseCompany"), icon: "business", onPress: pick }}
      actions={<IconButton {...askAi({ domain: "work", lookup: "directory" })} tone="accent" />}
    >
      <PickerSheet<string | null>
        open={isPicking}
        onClose={() => setPicking(false)}
        title={t("chooseCompany")}
        options={options}
        chosen={[companyId]}
        onPick={setCompanyId}
      />
    </KindModule>
  );
}
