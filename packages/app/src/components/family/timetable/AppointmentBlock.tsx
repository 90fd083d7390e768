import type { Appointment, FamilyMember } from "@nhip/shared/family/records";
import type { ReactNode } from "react";
import { useUnistyles } from "react-native-unistyles";
import { openAppointment } from "../../../services/family/links";
import { joinFacts } from "../../../ui/joinFacts";
import { Icon } from "../../kit/Icon";
import { Row } from "../../kit/Layout";
import { Tap } from "../../kit/Tap";
import { useMemberInks } from "../useMemberInks";
import { appointmentFacts } from "../wording";
import { blockStyles } from "./blockStyles";
import { BlockText } from "./BlockText";

export function AppointmentBlock({
  appointment,
  member,
}: {
  appointment: Appointment;
  member: FamilyMember;
}): ReactNode {
  const { colors } = useUnistyles().theme;
  const { ink } = useMemberInks(member);
  return (
    <Tap
      aria-label={joinFacts(member.name, appointment.title, appointmentFacts(appointment))}
      onPress={() => openAppointment(appointment)}
      style={[blockStyles.block(colors.surface), blockStyles.framed(ink)]}
    >
      <Row gap={0} style={blockStyles.withIcon}>
        <Icon name="calendar-outline" size={15} color={ink} />
        <BlockText face="fact" color={ink}>
          {appointment.startTime}
        </BlockText>
      </Row>
      <BlockText face="subject" color={colors.text}>
        {appointment.title}
      </BlockText>
    </Tap>
  );
}
