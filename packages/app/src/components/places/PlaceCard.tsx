import { formatDistance, metresTo } from "@nhip/shared/places/nearby";
import type { Place } from "@nhip/shared/places/records";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { useHere } from "../../state/places/whereabouts";
import { currentLocale } from "../../state/preferences";
import { t } from "../../strings/places";
import { Badge } from "../kit/Badge";
import { RecordCard } from "../records/RecordCard";

export function useDistance(place: Place | undefined): string | undefined {
  const here = useHere();
  const metres = place && metresTo(place, here);
  return metres === undefined ? undefined : formatDistance(metres, currentLocale());
}

/** A place that a search found on another page says which. */
export function PlaceCard({ place, page }: { place: Place; page: Place["category"] }): ReactNode {
  const distance = useDistance(place);
  return (
    <RecordCard
      title={place.name}
      facts={[place.category !== page && t(place.category), place.address]}
      trailing={distance ? <Badge tone="accent" label={distance} /> : null}
      onPress={() => router.push(`/places/${place.id}`)}
    />
  );
}
