import { foldedWords } from "@nhip/shared/text";
import MiniSearch from "minisearch";
import type { ReactNode } from "react";
import { companyRecords, useRecords } from "../../state/records";
import { t } from "../../strings/company";
import { openRecord } from "../company/kind";
import { ListRow } from "../kit/ListRow";
import { RowGroup } from "../kit/RowGroup";

const TYPES = { handbook: "handbook-articles", directory: "directory-entries" } as const;
const MAX_MATCHES = 3;

function indexOf(records: readonly object[]): MiniSearch {
  const index = new MiniSearch({
    fields: ["title", "name", "position", "bodyMarkdown"],
    storeFields: ["title", "name", "position"],
    tokenize: foldedWords,
    searchOptions: { boost: { title: 3, name: 3, position: 2 } },
  });
  index.addAll(records);
  return index;
}

/** Articles or directory entries that share words with a question. They are never sent with it. */
export function LookupMatches({
  lookup,
  query,
}: {
  lookup: keyof typeof TYPES;
  query: string;
}): ReactNode {
  const type = TYPES[lookup];
  const index = indexOf(useRecords(companyRecords(type)).records);
  const ranked = index.search(query);
  // A question's common words match nearly everything, so keep only what is close to the best.
  const matches = ranked
    .slice(0, MAX_MATCHES)
    .filter(({ score }) => score * 2 >= (ranked[0]?.score ?? 0));
  return (
    <RowGroup title={t("onThisPhone")}>
      {matches.map(({ id, title, name, position }) => (
        <ListRow
          key={id}
          title={title ?? name}
          subtitle={position}
          onPress={() => openRecord(type, id)}
        />
      ))}
    </RowGroup>
  );
}
