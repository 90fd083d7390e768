import { router } from "expo-router";
import { common } from "../../strings/common";
import type { BarButton } from "./BottomBar";

export interface AssistantLink {
  domain: "work" | "family" | "personal" | "private";
  /** Text that the composer starts with. */
  draft?: string;
  /** Shows matching records of this kind from the phone above the chat. */
  lookup?: "handbook" | "directory";
}

export function askAi(link: AssistantLink): BarButton {
  return {
    label: common("askAi"),
    icon: "sparkles",
    onPress: () => router.push({ pathname: "/assistant/[domain]", params: { ...link } }),
  };
}
