import { type Point, readPoint, writePoint } from "@nhip/shared/places/coordinates";
import type { PlaceValues, TypedPlace } from "@nhip/shared/places/form";
import type { ReactNode } from "react";
import { useWatch } from "react-hook-form";
import { askWhereabouts } from "../../state/places/whereabouts";
import { t } from "../../strings/places";
import { TextField } from "../forms/TextField";
import type { Form } from "../forms/useRecordForm";
import { Button } from "../kit/Button";
import { Column } from "../kit/Layout";
import { PlaceMap } from "./PlaceMap";

/** Coordinates from pasted text, the current location or a pin. */
export function PointField({ form }: { form: Form<TypedPlace, PlaceValues> }): ReactNode {
  const typed = useWatch({ control: form.control, name: "point" });
  const read = readPoint(typed);
  const point = typeof read === "string" ? undefined : read;

  function set(next: Point | undefined): void {
    if (next) form.setValue("point", writePoint(next), { shouldDirty: true, shouldValidate: true });
  }

  return (
    <Column>
      <TextField
        form={form}
        name="point"
        kind="code"
        label={t("coordinates")}
        hint={
          point && writePoint(point) !== typed ? `= ${writePoint(point)}` : t("coordinatesHint")
        }
      />
      <Button
        look="soft"
        icon="locate-outline"
        label={t("useLocation")}
        onPress={() => askWhereabouts().then(set)}
      />
      <PlaceMap point={point} onPick={set} />
    </Column>
  );
}
