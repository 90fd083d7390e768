import type { ReactNode } from "react";
import { KindModule } from "../../components/company/KindModule";
import { listingOf } from "../../components/company/listing";
import { articleKind } from "../../components/handbook/articleKind";
import { directoryKind } from "../../components/handbook/directoryKind";
import { sectionOf } from "../../components/handbook/sections";
import { askAi } from "../../components/shell/askAi";
import { usePage } from "../../hooks/usePage";
import { companyRecords, useRecords } from "../../state/records";
import { t } from "../../strings/company";

export function InternalHandbook(): ReactNode {
  const [page, onPage] = usePage(["company", "team", "directory"]);
  const pages = [
    { key: "company", label: t("section.company"), icon: "business-outline" },
    { key: "team", label: t("section.team"), icon: "people-outline" },
    { key: "directory", label: t("directory"), icon: directoryKind.icon },
  ] as const;
  const listings = [
    listingOf(articleKind, useRecords(companyRecords(articleKind.type)).records),
    listingOf(directoryKind, useRecords(companyRecords(directoryKind.type)).records),
  ];
  const frame = { module: "handbook", listings, tabs: { pages, page, onPage } } as const;
  if (page === "directory")
    return (
      <KindModule
        {...frame}
        kind={directoryKind}
        round={askAi({ domain: "work", lookup: "directory" })}
      />
    );
  return (
    <KindModule
      {...frame}
      kind={articleKind}
      pageOf={sectionOf}
      preset={{ section: page }}
      round={askAi({ domain: "work", lookup: "handbook" })}
    />
  );
}
