import type { ReactNode } from "react";
import { t } from "../../strings/household";
import { AppText } from "../kit/AppText";
import { Icon, type IconName } from "../kit/Icon";
import { Column, Row } from "../kit/Layout";
import { QUOTA } from "./quota";

const POINTS = [
  ["people-outline", "shared"],
  ["eye-off-outline", "notShared"],
  ["lock-closed-outline", "encrypted"],
] as const satisfies [IconName, string][];

export function WhatIsShared(): ReactNode {
  return (
    <Column gap={14}>
      {POINTS.map(([icon, point]) => (
        <Row key={point} gap={12}>
          <Icon name={icon} tone="accent" />
          <Column gap={0} grow>
            <AppText>{t(point)}</AppText>
            <AppText variant="small" tone="muted">
              {t(`${point}Hint`, QUOTA)}
            </AppText>
          </Column>
        </Row>
      ))}
    </Column>
  );
}
