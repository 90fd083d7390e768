import type { Guide } from "@nhip/shared/api/guides";
import { bundledGuide, bundledGuides } from "@nhip/shared/guides/index";
import { createSearch } from "@nhip/shared/search";
import { router } from "expo-router";
import { type ReactNode, useState } from "react";
import { Restricted } from "../../components/admin/Restricted";
import { AppText } from "../../components/kit/AppText";
import { Button } from "../../components/kit/Button";
import { ListRow } from "../../components/kit/ListRow";
import { Page } from "../../components/kit/Page";
import { RowGroup } from "../../components/kit/RowGroup";
import { SearchBox } from "../../components/kit/SearchBox";
import { Screen } from "../../components/shell/Screen";
import { useServerData } from "../../hooks/useServerData";
import { currentLocale } from "../../state/preferences";
import { useViewer } from "../../state/session";
import { t } from "../../strings/admin";

const search = createSearch(({ code, title }: { code: string; title: string }) => [title, code]);

function edit(code?: string): void {
  router.push({ pathname: "/admin/guides/edit", params: { code } });
}

export function Guides(): ReactNode {
  const { isGroupAdmin } = useViewer(null);
  const written = useServerData<{ items: Guide[] }>("/guides").data?.items ?? [];
  const [query, setQuery] = useState("");
  if (!isGroupAdmin) return <Restricted to="admins" />;

  const editedCodes = written.map(({ screenCode }) => screenCode);
  const screens = [...new Set([...Object.keys(bundledGuides), ...editedCodes])].map((code) => ({
    code,
    title: bundledGuide(code, currentLocale())?.match(/^# (.+)/)?.[1] ?? code,
  }));
  return (
    <Screen compact guide="admin" title={t("guides")} header={<SearchBox onSearch={setQuery} />}>
      <Page>
        <AppText variant="small" tone="muted">
          {t("guidesHint")}
        </AppText>
        <RowGroup>
          {search(screens, query).map(({ code, title }) => (
            <ListRow
              key={code}
              title={title}
              subtitle={code}
              value={editedCodes.includes(code) ? t("edited") : null}
              onPress={() => edit(code)}
            />
          ))}
        </RowGroup>
        <Button look="soft" icon="add" label={t("otherScreen")} onPress={() => edit()} />
      </Page>
    </Screen>
  );
}
