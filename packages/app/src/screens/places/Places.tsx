import { searchPlaces, sortPlaces } from "@nhip/shared/places/nearby";
import { PLACE_CATEGORIES } from "@nhip/shared/places/records";
import { router } from "expo-router";
import { type ReactNode, useState } from "react";
import { Banner } from "../../components/kit/Banner";
import { IconButton } from "../../components/kit/IconButton";
import { PlaceCard } from "../../components/places/PlaceCard";
import { RecordList } from "../../components/records/RecordList";
import { askAi } from "../../components/shell/askAi";
import { ModuleScreen } from "../../components/shell/ModuleScreen";
import { usePage } from "../../hooks/usePage";
import { useSaved } from "../../hooks/useSaved";
import { places } from "../../state/places/places";
import { askWhereabouts, useFreshWhereabouts, useHere } from "../../state/places/whereabouts";
import { useRecords } from "../../state/records";
import { moduleName } from "../../strings/modules";
import { t } from "../../strings/places";

const ICONS = {
  restaurant: "restaurant-outline",
  lodging: "bed-outline",
  gift: "gift-outline",
} as const;

export function Places(): ReactNode {
  const [category, setCategory] = usePage(PLACE_CATEGORIES);
  const [query, setQuery] = useState("");
  const source = useRecords(places);
  useSaved(places, (place) => setCategory(place.category));
  const lacksLocation = typeof useFreshWhereabouts() === "string";
  const sorted = sortPlaces(
    source.records.filter((place) => query || place.category === category),
    useHere(),
  );
  const add = {
    label: t("add"),
    onPress: () => router.push({ pathname: "/places/form", params: { category } }),
  };
  return (
    <ModuleScreen
      title={t(category)}
      subtitle={moduleName("places")}
      guide="places"
      pages={PLACE_CATEGORIES.map((key) => ({
        key,
        label: t(key),
        shortLabel: key === "restaurant" ? t("restaurantShort") : undefined,
        icon: ICONS[key],
      }))}
      page={category}
      onPage={setCategory}
      onSearch={setQuery}
      round={askAi({ domain: "personal" })}
      actions={<IconButton icon="add" {...add} />}
      header={
        lacksLocation && (
          <Banner icon="location-outline" text={t("enableLocation")} onPress={askWhereabouts} />
        )
      }
    >
      <RecordList
        key={category}
        source={source}
        items={searchPlaces(sorted, query)}
        filtered={query !== ""}
        renderRow={(place) => <PlaceCard place={place} page={category} />}
        empty={{ icon: ICONS[category], title: t("empty"), hint: t("emptyHint"), action: add }}
      />
    </ModuleScreen>
  );
}
