import type { Domain } from "@nhip/shared/assistants/records";
import type { ReactNode } from "react";
import { photos, useAssistant } from "../../state/assistants/settings";
import { useLocalValue } from "../../state/records";
import { Avatar } from "../kit/Avatar";
import { PresetPicture } from "./PresetPicture";

export function AssistantAvatar({ domain, size }: { domain: Domain; size: number }): ReactNode {
  const { avatar } = useAssistant(domain);
  const photo = useLocalValue(photos[domain]).value;
  return photo ? (
    <Avatar name={domain} uri={photo} size={size} />
  ) : (
    <PresetPicture preset={avatar} size={size} />
  );
}
