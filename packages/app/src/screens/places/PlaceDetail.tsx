import { pointOf, writePoint } from "@nhip/shared/places/coordinates";
import { router, useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { Button } from "../../components/kit/Button";
import { PhotoStrip } from "../../components/places/PhotoStrip";
import { useDistance } from "../../components/places/PlaceCard";
import { PlaceMap } from "../../components/places/PlaceMap";
import { DetailScreen } from "../../components/records/DetailScreen";
import { Facts } from "../../components/records/Facts";
import { MissingRecord } from "../../components/records/MissingRecord";
import { openDirections } from "../../services/maps";
import { places, removePlace } from "../../state/places/places";
import { useFoundRecord } from "../../state/records";
import { t } from "../../strings/places";

export function PlaceDetail(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { record: place, ...loading } = useFoundRecord(places, id);
  const distance = useDistance(place);
  if (!place) return <MissingRecord {...loading} />;
  const point = pointOf(place);
  return (
    <DetailScreen
      title={place.name}
      subtitle={t(place.category)}
      guide="places"
      onEdit={() => router.push(`/places/form?id=${id}`)}
      onDelete={() => removePlace(place)}
    >
      <PhotoStrip ids={place.photoUris} />
      <Button icon="navigate" label={t("directions")} onPress={() => openDirections(place)} />
      <Facts
        facts={[
          [t("address"), place.address],
          [t("distance"), distance],
          [t("note"), place.note],
          [t("coordinates"), point && writePoint(point)],
        ]}
      />
      {point && <PlaceMap point={point} />}
    </DetailScreen>
  );
}
