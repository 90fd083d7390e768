import { SPECIALISED_SECTIONS } from "@nhip/shared/records/office";
import type { ReactNode } from "react";
import { KindModule } from "../../components/company/KindModule";
import { articleKind } from "../../components/handbook/articleKind";
import { sectionOf } from "../../components/handbook/sections";
import { askAi } from "../../components/shell/askAi";
import { usePage } from "../../hooks/usePage";
import { t } from "../../strings/company";

export function SpecialisedHandbook(): ReactNode {
  const [page, onPage] = usePage(SPECIALISED_SECTIONS);
  const pages = [
    { key: "bidding", label: t("section.bidding"), icon: "document-text-outline" },
    {
      key: "accounting",
      label: t("section.accounting"),
      shortLabel: t("accountingShort"),
      icon: "calculator-outline",
    },
    {
      key: "construction",
      label: t("section.construction"),
      shortLabel: t("constructionShort"),
      icon: "hammer-outline",
    },
  ] as const;
  return (
    <KindModule
      module="specialised"
      kind={articleKind}
      tabs={{ pages, page, onPage }}
      pageOf={sectionOf}
      preset={{ section: page }}
      round={askAi({ domain: "work", lookup: "handbook" })}
    />
  );
}
