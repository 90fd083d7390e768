import type { ReactNode } from "react";
import { serverUrl, useUser } from "../../state/session";
import { Avatar } from "../kit/Avatar";

export function MyAvatar({ size }: { size: number }): ReactNode {
  const { name, avatarUrl } = useUser();
  return <Avatar name={name} uri={avatarUrl && serverUrl(avatarUrl)} size={size} />;
}
