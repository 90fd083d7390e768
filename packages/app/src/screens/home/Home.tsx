import type { ReactNode } from "react";
import { Greeting } from "../../components/home/Greeting";
import { ModuleGrid } from "../../components/home/ModuleGrid";
import { Column } from "../../components/kit/Layout";
import { Page } from "../../components/kit/Page";
import { SectionLabel } from "../../components/kit/SectionLabel";
import { Screen } from "../../components/shell/Screen";
import { MODULES } from "../../state/modules";
import { t } from "../../strings/home";

export function Home(): ReactNode {
  return (
    <Screen leading="none" guide="home">
      <Page>
        <Greeting />
        <Column>
          <SectionLabel>{t("modules")}</SectionLabel>
          <ModuleGrid modules={MODULES} />
        </Column>
      </Page>
    </Screen>
  );
}
