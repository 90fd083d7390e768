import { profileForm } from "@nhip/shared/settings/forms";
import type { ReactNode } from "react";
import { useFormState, useWatch } from "react-hook-form";
import { FormScreen } from "../../components/forms/FormScreen";
import { TextField } from "../../components/forms/TextField";
import { useRecordForm } from "../../components/forms/useRecordForm";
import { AvatarEditor } from "../../components/settings/AvatarEditor";
import { api, refreshMe, useUser } from "../../state/session";
import { t } from "../../strings/settings";

export function Profile(): ReactNode {
  const user = useUser();
  const form = useRecordForm(profileForm(user), {
    name: user.name,
    email: user.email ?? "",
    phone: user.phone ?? "",
    password: "",
  });
  const { dirtyFields } = useFormState({ control: form.control });
  const photo = useWatch({ control: form.control, name: "photo" });

  async function save(changes: object): Promise<void> {
    await api().patch("/me", changes);
    if (photo) await api().put("/me/avatar", { image: photo });
    else if (photo === null) await api().delete("/me/avatar");
    await refreshMe();
  }

  return (
    <FormScreen title={t("profile")} form={form} onSave={save}>
      <AvatarEditor
        photo={photo}
        onChange={(next) => form.setValue("photo", next, { shouldDirty: true })}
      />
      <TextField
        form={form}
        name="name"
        label={t("name")}
        autoComplete="name"
        autoCapitalize="words"
      />
      <TextField form={form} name="email" kind="email" label={t("email")} />
      <TextField form={form} name="phone" kind="phone" label={t("phone")} />
      {((dirtyFields.email && user.email) || (dirtyFields.phone && user.phone)) && (
        <TextField
          form={form}
          name="password"
          kind="password"
          label={t("currentPassword")}
          hint={t("loginNeedsPassword")}
          autoComplete="current-password"
        />
      )}
    </FormScreen>
  );
}
