import type { Family } from "@nhip/shared/family/memberDay";
import type { DayItem } from "@nhip/shared/family/myDay";
import type { FamilyMember } from "@nhip/shared/family/records";
import { t as eventText } from "../strings/events";
import { dayText } from "../strings/myDay";

export function itemMember(item: DayItem, { members }: Family): FamilyMember | undefined {
  const owner =
    item.kind === "pickup" ? item.pickup : item.kind === "appointment" && item.appointment;
  return owner ? members.find(({ id }) => id === owner.memberId) : undefined;
}

export function itemTitle(item: DayItem, family: Family): string {
  const name = itemMember(item, family)?.name ?? "";
  if (item.kind === "work") return item.task.title;
  if (item.kind === "pickup") return dayText("collect", { name });
  if (item.kind === "appointment") return `${item.appointment.title} (${name})`;
  return `${eventText(item.event.kind)}: ${item.event.personName}`;
}

export function itemPlace(item: DayItem): string | null {
  if (item.kind === "work") return item.task.location;
  if (item.kind === "appointment") return item.appointment.place;
  return item.kind === "pickup" ? item.pickup.place : null;
}

export function itemHref(item: DayItem): string {
  if (item.kind === "work") return `/work/${item.task.id}`;
  if (item.kind === "appointment") return `/family/appointment/${item.appointment.id}`;
  return item.kind === "event" ? `/events/${item.event.id}` : "/family/day";
}
