import type { ClockTime } from "@nhip/shared/family/clock";
import { isHeld } from "@nhip/shared/family/lessons";
import { isUnderWay } from "@nhip/shared/family/memberDay";
import type { FamilyMember } from "@nhip/shared/family/records";
import { isRunHeld, lessonKey, type Run } from "@nhip/shared/family/runs";
import type { ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet, useUnistyles } from "react-native-unistyles";
import { t } from "../../../strings/family";
import { Icon } from "../../kit/Icon";
import { Row } from "../../kit/Layout";
import { RunTap } from "../RunTap";
import { useMemberInks } from "../useMemberInks";
import { formatSpan, tagInRun } from "../wording";
import { blockStyles } from "./blockStyles";
import { BlockText } from "./BlockText";

interface Props {
  run: Run;
  member: FamilyMember;
  /** Given on today alone. */
  now?: ClockTime;
}

/** School periods are filled with the member's colour, and an extra class is outlined in it. */
export function RunBlock({ run, member, now }: Props): ReactNode {
  const { colors } = useUnistyles().theme;
  const isOn = isRunHeld(run);
  const { ink, soft } = useMemberInks(isOn ? member : undefined);
  const isExtra = run.kind === "extra";
  return (
    <RunTap
      run={run}
      member={member}
      style={blockStyles.block(isExtra ? colors.surface : soft, isExtra ? ink : undefined)}
    >
      <BlockText face="fact" color={ink}>
        {formatSpan(run)}
      </BlockText>
      {run.lessons.map((lesson) => {
        const isNow = now !== undefined && isUnderWay(lesson, now);
        const tag = tagInRun(lesson, run);
        const color = isHeld(lesson) ? colors.text : colors.muted;
        return (
          <View key={lessonKey(lesson)} style={[styles.lesson, isNow && styles.underWay]}>
            <BlockText face="subject" color={isNow ? ink : color} struck={!isHeld(lesson)}>
              {lesson.session.subject}
            </BlockText>
            {!!tag && (
              <BlockText face="fact" color={colors.muted}>
                {tag}
              </BlockText>
            )}
          </View>
        );
      })}
      {isOn && (run.collector || run.staysOn) ? (
        <Row gap={0} style={blockStyles.withIcon}>
          <Icon name={run.staysOn ? "restaurant-outline" : "car-outline"} size={15} color={ink} />
          <BlockText face="fact" color={ink}>
            {run.collector ?? t("lunchAtSchool")}
          </BlockText>
        </Row>
      ) : null}
    </RunTap>
  );
}

const styles = StyleSheet.create((theme) => ({
  lesson: { paddingVertical: 1.5, borderRadius: 6 },
  underWay: { backgroundColor: theme.colors.surface },
}));
