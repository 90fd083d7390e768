import type { PlaceValues, TypedPlace } from "@nhip/shared/places/form";
import { MAX_PLACE_PHOTOS } from "@nhip/shared/places/records";
import type { ReactNode } from "react";
import { useController } from "react-hook-form";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { newId } from "../../services/ids";
import { pickPhotos } from "../../services/photos";
import { t } from "../../strings/places";
import { Field } from "../forms/Field";
import type { Form } from "../forms/useRecordForm";
import { Button } from "../kit/Button";
import { IconButton } from "../kit/IconButton";
import { Row } from "../kit/Layout";
import { PlacePhoto } from "./PlacePhoto";

export function PhotosField({ form }: { form: Form<TypedPlace, PlaceValues> }): ReactNode {
  const { field, fieldState } = useController({ control: form.control, name: "photos" });
  const photos = field.value;

  async function add(): Promise<void> {
    const picked = await pickPhotos(MAX_PLACE_PHOTOS - photos.length);
    field.onChange([...form.getValues("photos"), ...picked.map((uri) => ({ id: newId(), uri }))]);
  }

  return (
    <Field label={`${t("photos")} (${photos.length}/${MAX_PLACE_PHOTOS})`} error={fieldState.error}>
      <Row wrap>
        {photos.map((photo, index) => (
          <View key={photo.id}>
            <PlacePhoto {...photo} index={index} side={104} />
            <View style={styles.remove}>
              <IconButton
                icon="close"
                label={t("removePhoto", { number: index + 1 })}
                onPress={() => field.onChange(photos.filter((other) => other !== photo))}
              />
            </View>
          </View>
        ))}
      </Row>
      {photos.length < MAX_PLACE_PHOTOS && (
        <Button look="soft" icon="images-outline" label={t("addPhotos")} onPress={add} />
      )}
    </Field>
  );
}

const styles = StyleSheet.create((theme) => ({
  remove: {
    position: "absolute",
    top: 0,
    right: 0,
    opacity: 0.9,
    borderRadius: theme.radius.control,
    backgroundColor: theme.colors.surface,
  },
}));
