import type { ReactNode } from "react";
import { pickSquarePhoto } from "../../services/photos";
import { serverUrl, useUser } from "../../state/session";
import { t } from "../../strings/settings";
import { Avatar } from "../kit/Avatar";
import { Button } from "../kit/Button";
import { Column, Row } from "../kit/Layout";

interface Props {
  /** A new picture, null for none, or undefined for the stored one. */
  photo: string | null | undefined;
  onChange: (photo: string | null) => void;
}

export function AvatarEditor({ photo, onChange }: Props): ReactNode {
  const { name, avatarUrl } = useUser();
  const uri = photo === undefined ? avatarUrl && serverUrl(avatarUrl) : photo;

  async function change(): Promise<void> {
    const picked = await pickSquarePhoto();
    if (picked) onChange(picked);
  }

  return (
    <Row gap={16}>
      <Avatar name={name} uri={uri} size={96} />
      <Column grow>
        <Button look="soft" label={t("changePhoto")} onPress={change} />
        {uri ? (
          <Button look="quiet" label={t("removePhoto")} onPress={() => onChange(null)} />
        ) : null}
      </Column>
    </Row>
  );
}
