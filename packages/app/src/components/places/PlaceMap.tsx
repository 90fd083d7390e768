import { useNetworkState } from "expo-network";
import type { ReactNode } from "react";
import { hasMap } from "../../services/maps";
import { common } from "../../strings/common";
import { t } from "../../strings/places";
import { Banner } from "../kit/Banner";
import { MapCanvas } from "./MapCanvas";
import type { MapProps } from "./mapTypes";

/** Goes by the device's connection: the map does not need the company's server. */
export function PlaceMap(props: MapProps): ReactNode {
  const { isConnected } = useNetworkState();
  if (!hasMap || isConnected === undefined) return null;
  if (isConnected) return <MapCanvas {...props} />;
  const text = `${t("map")}: ${common("needsConnection")}`;
  return <Banner tone="muted" icon="cloud-offline-outline" text={text} />;
}
