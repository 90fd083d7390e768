import { type ReactNode, useState } from "react";
import { t } from "../../strings/places";
import { Sheet } from "../kit/Sheet";
import { Strip } from "../kit/Strip";
import { Tap } from "../kit/Tap";
import { PlacePhoto } from "./PlacePhoto";

export function PhotoStrip({ ids }: { ids: readonly string[] }): ReactNode {
  const [openId, setOpenId] = useState<string>();
  if (ids.length === 0) return null;
  return (
    <>
      <Strip>
        {ids.map((id, index) => (
          <Tap key={id} onPress={() => setOpenId(id)}>
            <PlacePhoto id={id} index={index} side={156} />
          </Tap>
        ))}
      </Strip>
      {openId ? (
        <Sheet open title={t("photos")} onClose={() => setOpenId(undefined)}>
          <PlacePhoto id={openId} index={ids.indexOf(openId)} />
        </Sheet>
      ) : null}
    </>
  );
}
