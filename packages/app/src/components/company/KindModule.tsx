import type { RecordOf } from "@nhip/shared/records/resources";
import { can } from "@nhip/shared/records/rights";
import { type ReactNode, useState } from "react";
import { useSaved } from "../../hooks/useSaved";
import type { ModuleKey } from "../../state/modules";
import { companyRecords, useRecords } from "../../state/records";
import { useCompany, useViewer } from "../../state/session";
import { t } from "../../strings/company";
import { moduleName } from "../../strings/modules";
import { IconButton } from "../kit/IconButton";
import { RecordList } from "../records/RecordList";
import { askAi } from "../shell/askAi";
import type { BarButton } from "../shell/BottomBar";
import type { LargeTitleProps } from "../shell/LargeTitle";
import { type ModulePage, ModuleScreen } from "../shell/ModuleScreen";
import { useCompanySwitch } from "../shell/useCompanySwitch";
import { type Kind, openRecordForm, type PlainType } from "./kind";
import { KindRow } from "./KindRow";
import { foundIn, inReach, type Listing } from "./listing";

interface Props<R extends PlainType, Key> {
  module: ModuleKey;
  kind: Kind<R>;
  /** One list, unless given. */
  tabs?: { pages: readonly ModulePage<Key>[]; page: Key; onPage: (key: Key) => void };
  /** The page on which a record belongs, where pages share a kind. A page of `"all"` has every one. */
  pageOf?: (record: RecordOf<R>) => string;
  /** What the search covers besides, where the module's pages are of several kinds. */
  listings?: readonly Listing[];
  /** Leaves records off every page. */
  where?: (record: RecordOf<R>) => boolean;
  /** Filter chips, and what the chosen one lets through. */
  filter?: { chips: ReactNode; test: ((record: RecordOf<R>) => boolean) | undefined };
  /** Overrides the user's chosen company. A null `companyId` is the whole group. */
  scope?: { companyId: string | null; titleProps: Partial<LargeTitleProps> };
  /** What a record added from this page starts with. */
  preset?: Record<string, string>;
  mayAdd?: boolean;
  round?: BarButton;
  actions?: ReactNode;
  footer?: ReactNode;
  children?: ReactNode;
}

/** The list screen of every plain company module. */
export function KindModule<R extends PlainType, Key>({
  module,
  kind,
  tabs,
  pageOf,
  listings = [],
  where,
  filter,
  scope,
  preset,
  mayAdd,
  round,
  actions,
  footer,
  children,
}: Props<R, Key>): ReactNode {
  const { titleProps, sheet } = useCompanySwitch();
  const chosenId = useCompany()?.id;
  const companyId = scope?.companyId ?? chosenId;
  const viewer = useViewer(companyId);
  const source = useRecords(companyRecords(kind.type));
  const [query, setQuery] = useState("");
  const isOnPage = (record: RecordOf<R>): boolean =>
    !pageOf || tabs?.page === "all" || pageOf(record) === tabs?.page;
  useSaved(companyRecords(kind.type), (record) => {
    const itsPage = tabs?.pages.find(({ key }) => key === pageOf?.(record));
    if (itsPage && !isOnPage(record)) tabs?.onPage(itsPage.key);
  });

  const reach = { companyId, isWide: scope ? scope.companyId === null : query !== "" };
  const onPage = inReach({ kind, records: source.records }, reach).filter(
    (record) => (where?.(record) ?? true) && (query || isOnPage(record)),
  );
  const items = kind.search(filter?.test ? onPage.filter(filter.test) : onPage, query);
  const otherKinds = listings.filter((listing) => query && listing.kind.type !== kind.type);
  const elsewhere = foundIn(otherKinds, reach, query);
  const add =
    (mayAdd ?? can(viewer, "create", kind.type))
      ? {
          label: t(`add.${kind.type}`),
          onPress: () => openRecordForm(kind.type, { ...preset, companyId }),
        }
      : undefined;

  return (
    <ModuleScreen<Key | undefined>
      title={moduleName(module)}
      {...(scope?.titleProps ?? titleProps)}
      guide={module}
      pages={tabs?.pages ?? [{ key: undefined, label: t("list"), icon: kind.icon }]}
      page={tabs?.page}
      onPage={(key) => key !== undefined && tabs?.onPage(key)}
      round={round ?? askAi({ domain: "work" })}
      onSearch={setQuery}
      header={filter?.chips}
      actions={
        <>
          {actions}
          {add && <IconButton icon="add" {...add} />}
        </>
      }
    >
      <RecordList<RecordOf<PlainType>>
        key={kind.type}
        source={source}
        items={[...items, ...elsewhere.keys()]}
        filtered={onPage.length > 0 || otherKinds.some(({ records }) => records.length > 0)}
        renderRow={(record) => (
          <KindRow
            kind={elsewhere.get(record) ?? (kind as unknown as Kind<PlainType>)}
            record={record}
          />
        )}
        footer={footer ? <>{footer}</> : undefined}
        empty={{
          icon: kind.icon,
          title: t(`empty.${kind.type}`),
          hint: t(add ? `hint.${kind.type}` : kind.keepers),
          action: add,
        }}
      />
      {children}
      {sheet}
    </ModuleScreen>
  );
}
