import { guideForm, type GuideTexts } from "@nhip/shared/api/guideForm";
import type { Guide } from "@nhip/shared/api/guides";
import { bundledGuide } from "@nhip/shared/guides/index";
import { LANGUAGE_OPTIONS, type Locale, LOCALES } from "@nhip/shared/locale";
import { useLocalSearchParams } from "expo-router";
import { type ReactNode, useState } from "react";
import { Restricted } from "../../components/admin/Restricted";
import { FormScreen } from "../../components/forms/FormScreen";
import { MarkdownPreview } from "../../components/forms/MarkdownPreview";
import { TextField } from "../../components/forms/TextField";
import { useRecordForm } from "../../components/forms/useRecordForm";
import { Button } from "../../components/kit/Button";
import { Page } from "../../components/kit/Page";
import { Segmented } from "../../components/kit/Segmented";
import { Skeleton } from "../../components/kit/Skeleton";
import { ServerFailure } from "../../components/records/ServerFailure";
import { Screen } from "../../components/shell/Screen";
import { useServerData } from "../../hooks/useServerData";
import { goBack } from "../../services/navigation";
import { confirm } from "../../state/confirm";
import { currentLocale } from "../../state/preferences";
import { api, useViewer } from "../../state/session";
import { t } from "../../strings/admin";
import { common } from "../../strings/common";

export function GuideForm(): ReactNode {
  const { code } = useLocalSearchParams<{ code?: string }>();
  const { isGroupAdmin } = useViewer(null);
  const { data, error, reload } = useServerData<{ items: Guide[] }>("/guides");
  if (!isGroupAdmin) return <Restricted to="admins" />;
  if (data) return <Fields code={code} guides={data.items} />;
  return (
    <Screen compact title={t("editGuide")}>
      <Page>{error ? <ServerFailure error={error} retry={reload} /> : <Skeleton />}</Page>
    </Screen>
  );
}

function Fields({ code = "", guides }: { code?: string; guides: Guide[] }): ReactNode {
  const written = guides.filter((guide) => guide.screenCode === code);
  const others = guides.map((guide) => guide.screenCode).filter((other) => other !== code);
  const writtenIn = (locale: Locale | null): string | undefined =>
    written.find((guide) => guide.locale === locale)?.bodyMarkdown;
  const shownIn = (locale: Locale): string =>
    (writtenIn(locale) ?? writtenIn(null) ?? bundledGuide(code, locale) ?? "").trim();
  const form = useRecordForm(guideForm(others), { code, vi: shownIn("vi"), en: shownIn("en") });
  const [language, setLanguage] = useState(currentLocale());

  async function save(values: GuideTexts): Promise<void> {
    const path = `/guides/${values.code}`;
    for (const locale of LOCALES.filter((one) => values[one] !== shownIn(one))) {
      if (values[locale]) await api().put(path, { bodyMarkdown: values[locale], locale });
      else if (writtenIn(locale)) await api().delete(path, { params: { locale } });
    }
  }

  async function remove(): Promise<void> {
    const confirmed = await confirm({
      title: t("restoreGuideTitle"),
      message: t("restoreGuideMessage"),
      confirmLabel: common("delete"),
      destructive: true,
    });
    if (!confirmed) return;
    for (const { locale } of written) await api().delete(`/guides/${code}`, { params: { locale } });
    goBack();
  }

  return (
    <FormScreen title={t("editGuide")} subtitle={code} form={form} onSave={save}>
      {!code && <TextField form={form} name="code" kind="code" label={t("screenCode")} />}
      <Segmented
        label={t("language")}
        options={LANGUAGE_OPTIONS}
        value={language}
        onChange={setLanguage}
      />
      <TextField
        key={language}
        form={form}
        name={language}
        kind="multiline"
        numberOfLines={12}
        label={t("guideText")}
        hint={t("guideTextHint")}
      />
      {written.length > 0 && (
        <Button look="danger" icon="trash-outline" label={t("restoreGuide")} onPress={remove} />
      )}
      <MarkdownPreview form={form} name={language} />
    </FormScreen>
  );
}
