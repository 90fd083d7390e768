import { text } from "@nhip/shared/fields";
import { problem } from "@nhip/shared/problems";
import { readCodeLink } from "@nhip/sync/api/address";
import { linkTo, readHouseholdLink } from "@nhip/sync/household/link";
import { type Href, router } from "expo-router";
import type { ReactNode } from "react";
import { z } from "zod";
import { t } from "../../strings/account";
import { TextField } from "../forms/TextField";
import { useRecordForm } from "../forms/useRecordForm";
import { EntranceScreen } from "./EntranceScreen";
import { SubmitButton } from "./SubmitButton";
import { useSubmit } from "./useSubmit";

const schema = z.object({
  link: text(2000)
    .transform((typed) => readHouseholdLink(typed) ?? readCodeLink(typed))
    .refine(
      Boolean,
      problem({
        en: "Paste the whole link, from https:// to its end",
        vi: "Hãy dán đầy đủ link, từ https:// đến hết",
      }),
    ),
});

export function PasteLink(): ReactNode {
  const form = useRecordForm(schema, { link: "" });
  const submission = useSubmit(form, async ({ link }) => {
    if (link && "key" in link) {
      router.replace(linkTo(`/join?${new URLSearchParams({ server: link.server })}`, link) as Href);
    } else router.replace({ pathname: "/accept", params: { ...link } });
  });
  return (
    <EntranceScreen guide="accept" title={t("linkTitle")} hint={t("linkHint")}>
      <TextField
        form={form}
        name="link"
        kind="code"
        inputMode="url"
        label={t("link")}
        onSubmitEditing={submission.submit}
      />
      <SubmitButton label={t("continue")} {...submission} />
    </EntranceScreen>
  );
}
