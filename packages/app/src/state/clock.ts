import { observable } from "@legendapp/state";
import { useValue } from "@legendapp/state/react";
import { type Day, deviceDay } from "@nhip/shared/days";
import { AppState } from "react-native";

const MINUTE_MS = 60_000;

export const now$ = observable(Date.now());
export const today$ = observable(deviceDay(Date.now()));

function tick(): void {
  now$.set(Date.now());
  today$.set(deviceDay(Date.now()));
}

function tickEachMinute(): void {
  tick();
  setTimeout(tickEachMinute, MINUTE_MS - (Date.now() % MINUTE_MS));
}

export function startClock(): void {
  tickEachMinute();
  AppState.addEventListener("change", tick);
}

/** Turns over at midnight, and on return to the app. */
export function useToday(): Day {
  return useValue(today$);
}

/** Changes every minute, so read it in the label that shows it. */
export function useNow(): number {
  return useValue(now$);
}
