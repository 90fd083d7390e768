import { assistants, chatMessages } from "../assistants/records";
import { lifeEventDefinition } from "../events/records";
import {
  appointmentDefinition,
  classDefinition,
  examDefinition,
  familyMemberDefinition,
  handoverDefinition,
  myRoleDefinition,
} from "../family/records";
import type { Bilingual } from "../locale";
import { transactionDefinition } from "../money/records";
import { persons } from "../people/records";
import type { PersonalDefinition } from "../personal/define";
import { photoDefinition, placeDefinition } from "../places/records";
import { menuDefinition } from "../settings/menu";

/** Every personal kind. A restore erases any kind that is missing here, so a test checks the list. */
export const BACKUP_KINDS: (PersonalDefinition & { label: Bilingual })[] = [
  { ...transactionDefinition, label: { en: "Income/expense", vi: "Thu chi" } },
  { ...persons, label: { en: "People", vi: "Người quen" } },
  { ...familyMemberDefinition, label: { en: "Family members", vi: "Thành viên gia đình" } },
  { ...classDefinition, label: { en: "Classes", vi: "Lịch học" } },
  { ...examDefinition, label: { en: "Exams", vi: "Lịch thi" } },
  { ...appointmentDefinition, label: { en: "Appointments", vi: "Lịch hẹn" } },
  { ...handoverDefinition, label: { en: "Pick-ups handed over", vi: "Lần nhờ đón" } },
  { ...myRoleDefinition, label: { en: "My place in the family", vi: "Tôi là ai trong nhà" } },
  { ...lifeEventDefinition, label: { en: "Events", vi: "Sự kiện" } },
  { ...placeDefinition, label: { en: "Places", vi: "Địa điểm" } },
  { ...photoDefinition, label: { en: "Place photos", vi: "Ảnh địa điểm" } },
  { ...chatMessages, label: { en: "Chat messages", vi: "Tin nhắn với trợ lý" } },
  { ...assistants, label: { en: "Assistant settings", vi: "Cài đặt trợ lý" } },
  { ...menuDefinition, label: { en: "Menu order", vi: "Thứ tự menu" } },
];
