import type { Guide as ServerGuide } from "@nhip/shared/api/guides";
import { bundledGuide } from "@nhip/shared/guides/index";
import { useLocalSearchParams } from "expo-router";
import { type ReactNode, useEffect, useState } from "react";
import { EmptyState } from "../components/kit/EmptyState";
import { Markdown } from "../components/kit/Markdown";
import { Page } from "../components/kit/Page";
import { Skeleton } from "../components/kit/Skeleton";
import { Screen } from "../components/shell/Screen";
import { currentLocale } from "../state/preferences";
import { publicApi } from "../state/session";
import { common } from "../strings/common";

const PATIENCE_MS = 3000;

async function readGuide(code: string): Promise<string | undefined> {
  const locale = currentLocale();
  const written = await publicApi()
    ?.get<ServerGuide>(`/guides/${encodeURIComponent(code)}`, {
      params: { locale },
      timeoutMs: PATIENCE_MS,
      quiet: true,
    })
    .catch(() => undefined);
  return written?.bodyMarkdown ?? bundledGuide(code, locale);
}

export function Guide(): ReactNode {
  const { code } = useLocalSearchParams<{ code: string }>();
  const [guide, setGuide] = useState<{ text: string | undefined }>();
  useEffect(() => {
    void readGuide(code).then((text) => setGuide({ text }));
  }, [code]);

  return (
    <Screen compact title={common("guide")} leading="close">
      <Page>
        {!guide && <Skeleton />}
        {guide &&
          (guide.text ? (
            <Markdown text={guide.text} />
          ) : (
            <EmptyState icon="help-circle-outline" title={common("guideMissing")} />
          ))}
      </Page>
    </Screen>
  );
}
