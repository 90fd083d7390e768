import type {
  ImportOutcome,
  SheetField,
  SheetKind,
  SheetLayout,
  SheetRow,
} from "@nhip/shared/api/imports";
import { useState } from "react";
import { api, syncNow } from "../session";

export interface Source {
  name: string;
  bytes: ArrayBuffer;
}

export interface Choices {
  /** The columns that the user has corrected, by label. */
  fields: Record<string, SheetField | null>;
  sheet: string | null;
}

export type Keyed<Row> = Row & { key: string };

interface Opened<Row> extends SheetLayout {
  source: Source;
  choices: Choices;
  rows: Keyed<Row>[];
}

export interface SheetImport<Row> {
  kind: SheetKind;
  /** With the user's corrections. */
  opened: Opened<Row> | undefined;
  isCorrected: boolean;
  open(source: Source, choices?: Choices): Promise<void>;
  close(): void;
  correct(rows: Keyed<Row>[], changes: (row: Row) => Partial<Row>): void;
  /** Rows that the server refuses stay, with its reason. */
  save(options?: object): Promise<ImportOutcome>;
}

const ROWS_PER_CALL = 100;
const READING_MS = 120_000;

/** One sheet on its way in: read by the server, corrected here, then saved. */
export function useSheet<Row extends SheetRow>(
  kind: SheetKind,
  companyId: string,
): SheetImport<Row> {
  const [read, setRead] = useState<Opened<Row>>();
  const [corrections, setCorrections] = useState<Record<string, Partial<Row>>>({});
  const opened = read && {
    ...read,
    rows: read.rows.map((row) =>
      corrections[row.key] ? { ...row, ...corrections[row.key] } : row,
    ),
  };

  async function open(
    source: Source,
    choices: Choices = { fields: {}, sheet: null },
  ): Promise<void> {
    const column = Object.entries(choices.fields).map(
      ([label, field]) => `${field ?? "none"}:${label}`,
    );
    const params = { companyId, column, sheet: choices.sheet };
    const preview = await api().post<SheetLayout & { rows: Row[] }>(
      `/imports/${kind}`,
      source.bytes,
      { params, timeoutMs: READING_MS },
    );
    const rows = preview.rows.map((row, index) => ({ ...row, key: `${index} ${row.line}` }));
    if (source !== read?.source || choices.sheet !== read.choices.sheet) setCorrections({});
    setRead({ ...preview, source, choices, rows });
  }

  function correct(rows: Keyed<Row>[], changes: (row: Row) => Partial<Row>): void {
    setCorrections((before) => ({
      ...before,
      ...Object.fromEntries(rows.map((row) => [row.key, { ...before[row.key], ...changes(row) }])),
    }));
  }

  async function save(options?: object): Promise<ImportOutcome> {
    const wanted = opened!.rows.filter(({ skip }) => !skip);
    const total: ImportOutcome = { added: 0, existing: 0, refused: [] };
    for (let from = 0; from < wanted.length; from += ROWS_PER_CALL) {
      const rows = wanted.slice(from, from + ROWS_PER_CALL);
      const { added, existing, refused } = await api().post<ImportOutcome>(
        `/imports/${kind}/save`,
        { ...options, companyId, rows },
      );
      correct(rows, (row) => {
        const refusal = refused.find(({ index }) => rows[index] === row);
        const problems = refusal ? [{ code: "refused", message: refusal.message }] : [];
        return { skip: !refusal, problems } as Partial<Row>;
      });
      total.added += added;
      total.existing += existing;
      total.refused.push(...refused);
    }
    await syncNow();
    return total;
  }

  const isCorrected = opened !== undefined && Object.keys(corrections).length > 0;
  return { kind, opened, isCorrected, open, close: () => setRead(undefined), correct, save };
}
