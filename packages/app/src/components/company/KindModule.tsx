import type { RecordOf } from "@nhip/shared/records/resources";
import { can } from "@nhip/shared/records/rights";
import { type ReactNode, useState } from "react";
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
import { inOrder } from "./ordering";

interface Props<R extends PlainType, Key> {
  module: ModuleKey;
  kind: Kind<R>;
  /** One list, unless given. */
  tabs?: { pages: readonly ModulePage<Key>[]; page: Key; onPage: (key: Key) => void };
  /** Which records belong on the page. */
  where?: (record: RecordOf<R>) => boolean;
  /** For readers who cannot know which page holds the answer. */
  searchesEveryPage?: boolean;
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
  where,
  searchesEveryPage,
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

  const isWholeGroup = scope?.companyId === null;
  const filterTasks = (record: RecordOf<R>): boolean =>
    isWholeGroup || record.companyId === null || record.companyId === companyId;
  const isEverywhere = !where || (searchesEveryPage && query.trim() !== "");
  const onPage = inOrder(
    kind,
    source.records.filter((record) => filterTasks(record) && (isEverywhere || where(record))),
  );
  const items = kind.search(filter?.test ? onPage.filter(filter.test) : onPage, query);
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
      <RecordList
        key={kind.type}
        source={source}
        items={items}
        filtered={onPage.length > 0}
        renderRow={(record) => <KindRow kind={kind} record={record} />}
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
