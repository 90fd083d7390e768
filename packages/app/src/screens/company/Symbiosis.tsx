import { LISTING_SIDES } from "@nhip/shared/records/sales";
import type { ReactNode } from "react";
import { KindModule } from "../../components/company/KindModule";
import { listingKind } from "../../components/opportunities/listingKind";
import { usePage } from "../../hooks/usePage";
import { t } from "../../strings/company";

export function Symbiosis(): ReactNode {
  const [page, onPage] = usePage(LISTING_SIDES);
  const pages = [
    { key: "sell", label: t("sell"), icon: "pricetag-outline" },
    { key: "buy", label: t("buy"), icon: "cart-outline" },
  ] as const;
  return (
    <KindModule
      module="symbiosis"
      kind={listingKind}
      tabs={{ pages, page, onPage }}
      pageOf={({ side }) => side}
      preset={{ side: page }}
    />
  );
}
