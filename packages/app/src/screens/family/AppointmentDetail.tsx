import { router, useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { MemberName } from "../../components/family/MemberName";
import { appointmentFacts } from "../../components/family/wording";
import { DetailScreen } from "../../components/records/DetailScreen";
import { Facts } from "../../components/records/Facts";
import { MissingRecord } from "../../components/records/MissingRecord";
import { appointments, familyMembers } from "../../state/family/records";
import { useFoundRecord, useRecord } from "../../state/records";
import { t } from "../../strings/family";

export function AppointmentDetail(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { record: appointment, ...loading } = useFoundRecord(appointments, id);
  const member = useRecord(familyMembers, appointment?.memberId);
  if (!appointment) return <MissingRecord {...loading} />;
  return (
    <DetailScreen
      title={appointment.title}
      guide="family-today"
      onEdit={() => router.push(`/family/appointment/edit?id=${id}`)}
      onDelete={() => appointments.remove(id)}
    >
      {member && <MemberName member={member} variant="strong" />}
      <Facts
        facts={[
          [t("when"), appointmentFacts(appointment)],
          [t("place"), appointment.place],
          [t("whoGoes"), appointment.adult],
          [t("note"), appointment.note],
        ]}
      />
    </DetailScreen>
  );
}
