import { groupOf } from "@nhip/shared/family/classEdits";
import { upcomingExams } from "@nhip/shared/family/exams";
import { appointmentsIn, type Family } from "@nhip/shared/family/memberDay";
import type { FamilyMember } from "@nhip/shared/family/records";
import { classesOfTerm, otherClasses, termsOf } from "@nhip/shared/family/terms";
import { router, useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { MemberAvatar } from "../../components/family/MemberAvatar";
import { WithFamily } from "../../components/family/WithFamily";
import {
  appointmentFacts,
  examFacts,
  formatSchedule,
  formatTerm,
} from "../../components/family/wording";
import { ListRow } from "../../components/kit/ListRow";
import { RowGroup } from "../../components/kit/RowGroup";
import { DetailScreen } from "../../components/records/DetailScreen";
import { openAppointment, openExam, termLink } from "../../services/family/links";
import { useToday } from "../../state/clock";
import { removeMember } from "../../state/family/edits";
import { t } from "../../strings/family";
import { joinFacts } from "../../ui/joinFacts";

export function MemberDetail(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <WithFamily>
      {(family) => {
        const member = family.members.find((each) => each.id === id);
        return member && <Member member={member} family={family} />;
      }}
    </WithFamily>
  );
}

function Member({ member, family }: { member: FamilyMember; family: Family }): ReactNode {
  const today = useToday();
  const { id } = member;
  const own = family.classes.filter(({ memberId }) => memberId === id);
  const exams = family.exams.filter(({ memberId }) => memberId === id);
  const appointments = (family.appointments ?? []).filter(({ memberId }) => memberId === id);
  const terms = termsOf(own);
  const others = otherClasses(own, today);

  return (
    <DetailScreen
      title={member.name}
      subtitle={member.relation}
      guide="family-members"
      actions={<MemberAvatar member={member} size={32} />}
      onEdit={() => router.push(`/family/member/edit?id=${id}`)}
      onDelete={() => removeMember(id)}
      deleteMessage={t(
        appointments.length > 0 ? "deleteBookedMemberMessage" : "deleteMemberMessage",
        {
          appointments: t("appointmentCount", { count: appointments.length }),
          classes: t("classCount", { count: own.length }),
          exams: t("examCount", { count: exams.length }),
        },
      )}
    >
      <RowGroup title={t("schoolTimetable")}>
        {terms.map((term) => (
          <ListRow
            key={formatTerm(term)}
            icon="grid-outline"
            title={t("lessonCount", {
              count: classesOfTerm(own, term).length,
            })}
            subtitle={formatTerm(term)}
            onPress={() => router.push(termLink("periods", id, term))}
          />
        ))}
        <ListRow
          icon={terms[0] ? "copy-outline" : "add"}
          tone="accent"
          title={t(terms[0] ? "copyToTerm" : "fillTimetable")}
          onPress={() => router.push(termLink(terms[0] ? "term" : "periods", id, terms[0]))}
        />
      </RowGroup>
      <RowGroup title={t("otherClasses")}>
        {others.map((session) => (
          <ListRow
            key={session.id}
            title={session.subject}
            subtitle={joinFacts(
              formatSchedule(session, groupOf(own, session)),
              session.termStart && session.termStart > today && formatTerm(session),
            )}
            onPress={() => router.push(`/family/class/${session.id}`)}
          />
        ))}
        <ListRow
          icon="add"
          tone="accent"
          title={t("addClass")}
          onPress={() => router.push(`/family/class/edit?memberId=${id}`)}
        />
      </RowGroup>
      <RowGroup title={t("appointments")}>
        {appointmentsIn({ ...family, appointments }, today, "9999-12-31").map((appointment) => (
          <ListRow
            key={appointment.id}
            title={appointment.title}
            subtitle={appointmentFacts(appointment)}
            onPress={() => openAppointment(appointment)}
          />
        ))}
        <ListRow
          icon="add"
          tone="accent"
          title={t("addAppointment")}
          onPress={() => router.push(`/family/appointment/edit?memberId=${id}`)}
        />
      </RowGroup>
      <RowGroup title={t("exams")}>
        {upcomingExams(exams, today).map((exam) => (
          <ListRow
            key={exam.id}
            title={exam.subject}
            subtitle={examFacts(exam)}
            onPress={() => openExam(exam)}
          />
        ))}
        <ListRow
          icon="add"
          tone="accent"
          title={t("addExam")}
          onPress={() => router.push(`/family/exam/edit?memberId=${id}`)}
        />
      </RowGroup>
    </DetailScreen>
  );
}
