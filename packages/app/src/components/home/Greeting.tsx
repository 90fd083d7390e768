import { useValue } from "@legendapp/state/react";
import type { ReactNode } from "react";
import { now$, useToday } from "../../state/clock";
import { useUser } from "../../state/session";
import { t } from "../../strings/home";
import { formatDay } from "../../ui/format";
import { givenName } from "../kit/Avatar";
import { LargeTitle } from "../shell/LargeTitle";

function partOfDay(hour: number): "morning" | "afternoon" | "evening" {
  if (hour < 12) return "morning";
  return hour < 18 ? "afternoon" : "evening";
}

export function Greeting(): ReactNode {
  const { name } = useUser();
  const today = useToday();
  const part = useValue(() => partOfDay(new Date(now$.get()).getHours()));
  return (
    <LargeTitle title={t(part, { name: givenName(name) })} subtitle={formatDay(today, "long")} />
  );
}
