import type { RecordOf } from "@nhip/shared/records/resources";
import { NEED_STATUSES } from "@nhip/shared/records/sales";
import type { ReactNode } from "react";
import { View } from "react-native";
import { KindModule } from "../../components/company/KindModule";
import { listingOf } from "../../components/company/listing";
import { useChipFilter } from "../../components/company/useChipFilter";
import { needKind } from "../../components/opportunities/needKind";
import { PAGE_SWITCH_SIZE, PageSwitch } from "../../components/opportunities/PageSwitch";
import { prospectCompanyKind } from "../../components/opportunities/prospectCompanyKind";
import { prospectContactKind } from "../../components/opportunities/prospectContactKind";
import { usePage } from "../../hooks/usePage";
import { companyRecords, useRecords } from "../../state/records";
import { t } from "../../strings/company";

export function Opportunities(): ReactNode {
  const [page, onPage] = usePage(["companies", "contacts", "needs"]);
  const pages = [
    {
      key: "companies",
      label: t("companies"),
      icon: prospectCompanyKind.icon,
    },
    { key: "contacts", label: t("contacts"), icon: prospectContactKind.icon },
    { key: "needs", label: t("needs"), icon: needKind.icon },
  ] as const;
  const tabs = { pages, page, onPage };
  const filter = useChipFilter<RecordOf<"needs">>(
    NEED_STATUSES.map((status) => [t(status), (need) => need.status === status]),
  );
  const companies = useRecords(companyRecords("prospect-companies")).records;
  const contacts = useRecords(companyRecords("prospect-contacts")).records;
  // Offline, a deleted owner's needs stay on the phone until the server's answer comes.
  const owners = new Set([...companies, ...contacts].map(({ id }) => id));
  const hasOwner = ({ ownerId }: RecordOf<"needs">): boolean => owners.has(ownerId);
  const needs = useRecords(companyRecords("needs")).records.filter(hasOwner);

  const frame = {
    module: "opportunities",
    tabs,
    listings: [
      listingOf(prospectCompanyKind, companies),
      listingOf(prospectContactKind, contacts),
      listingOf(needKind, needs),
    ],
    footer: <View style={{ height: PAGE_SWITCH_SIZE }} />,
    children: <PageSwitch {...tabs} />,
  } as const;
  if (page === "companies") return <KindModule {...frame} kind={prospectCompanyKind} />;
  if (page === "contacts") return <KindModule {...frame} kind={prospectContactKind} />;
  return <KindModule {...frame} kind={needKind} filter={filter} where={hasOwner} />;
}
