import { dialable } from "@nhip/shared/dialling";
import { isSafeLink } from "@nhip/shared/markdown";
import { Linking } from "react-native";
import { common } from "../strings/common";
import { showError } from "./toast";

async function open(url: string): Promise<void> {
  await Linking.openURL(url).catch(() => showError(common("cannotOpen")));
}

export async function openLink(url: string): Promise<void> {
  if (isSafeLink(url)) await open(url);
}

export function startCall(phone: string): Promise<void> {
  return open(`tel:${dialable(phone)}`);
}

export function startMessage(phone: string): Promise<void> {
  return open(`sms:${dialable(phone)}`);
}

export function startEmail(address: string): Promise<void> {
  return open(`mailto:${encodeURIComponent(address).replace("%40", "@")}`);
}
