import { router } from "expo-router";
import type { ReactNode } from "react";
import { useDuePeople } from "../../state/people/records";
import { entry } from "../../strings/peopleEntry";
import { IconButton } from "../kit/IconButton";

export function KeepInTouchBell(): ReactNode {
  return (
    <IconButton
      icon="notifications-outline"
      label={entry("keepInTouch")}
      badge={useDuePeople().records.length}
      onPress={() => router.push("/people?page=reminders")}
    />
  );
}
