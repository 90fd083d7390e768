import { pointOf, writePoint } from "@nhip/shared/places/coordinates";
import { placeForm } from "@nhip/shared/places/form";
import { type Place, PLACE_CATEGORIES } from "@nhip/shared/places/records";
import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { ChoiceField } from "../../components/forms/ChoiceField";
import { FormScreen } from "../../components/forms/FormScreen";
import { TextField } from "../../components/forms/TextField";
import { useRecordForm } from "../../components/forms/useRecordForm";
import { PhotosField } from "../../components/places/PhotosField";
import { PointField } from "../../components/places/PointField";
import { MissingRecord } from "../../components/records/MissingRecord";
import { places, savePlace } from "../../state/places/places";
import { useOpenedRecord } from "../../state/records";
import { t } from "../../strings/places";

export function PlaceForm(): ReactNode {
  const { id, category } = useLocalSearchParams<{ id?: string; category?: string }>();
  const { record, ...loading } = useOpenedRecord(places, id);
  if (id && !record) return <MissingRecord {...loading} />;
  return <Fields place={record} category={record?.category ?? category} />;
}

function Fields({ place, category }: { place?: Place; category?: string }): ReactNode {
  const point = place && pointOf(place);
  const form = useRecordForm(placeForm, {
    category: PLACE_CATEGORIES.find((one) => one === category) ?? "restaurant",
    name: place?.name ?? "",
    address: place?.address ?? "",
    note: place?.note ?? "",
    point: point ? writePoint(point) : "",
    photos: place?.photoUris.map((id) => ({ id, uri: null })) ?? [],
  });
  return (
    <FormScreen
      title={t(place ? "edit" : "add")}
      form={form}
      onSave={(values) => savePlace(values, place)}
    >
      <ChoiceField
        form={form}
        name="category"
        label={t("category")}
        options={PLACE_CATEGORIES.map((value) => ({ value, label: t(value) }))}
      />
      <TextField form={form} name="name" label={t("name")} />
      <TextField form={form} name="address" label={t("address")} />
      <PointField form={form} />
      <PhotosField form={form} />
      <TextField form={form} name="note" kind="multiline" label={t("note")} />
    </FormScreen>
  );
}
