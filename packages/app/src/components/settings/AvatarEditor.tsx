import type { ReactNode } from "react";
import { pickSquarePhoto } from "../../services/photos";
import { confirm } from "../../state/confirm";
import { api, refreshMe, useUser } from "../../state/session";
import { t } from "../../strings/settings";
import { Button } from "../kit/Button";
import { Column, Row } from "../kit/Layout";
import { MyAvatar } from "./MyAvatar";

async function change(): Promise<void> {
  const image = await pickSquarePhoto();
  if (!image) return;
  await api().put("/me/avatar", { image });
  await refreshMe();
}

async function remove(): Promise<void> {
  const question = { title: t("removePhotoTitle"), confirmLabel: t("removePhoto") };
  if (!(await confirm({ ...question, destructive: true }))) return;
  await api().delete("/me/avatar");
  await refreshMe();
}

export function AvatarEditor(): ReactNode {
  const { avatarUrl } = useUser();
  return (
    <Row gap={16}>
      <MyAvatar size={96} />
      <Column grow>
        <Button look="soft" label={t("changePhoto")} onPress={change} />
        {avatarUrl ? <Button look="quiet" label={t("removePhoto")} onPress={remove} /> : null}
      </Column>
    </Row>
  );
}
