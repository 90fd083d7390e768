import { useLocalSearchParams } from "expo-router";
import { type ReactNode, useEffect, useState } from "react";
import { EmptyState } from "../components/kit/EmptyState";
import { Markdown } from "../components/kit/Markdown";
import { Page } from "../components/kit/Page";
import { Skeleton } from "../components/kit/Skeleton";
import { Screen } from "../components/shell/Screen";
import { readGuide } from "../state/guides";
import { common } from "../strings/common";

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
