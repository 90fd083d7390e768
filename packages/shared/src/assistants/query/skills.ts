import { answerFamily } from "./family/answer";
import { indexFamily } from "./family/familyIndex";
import { readFamily } from "./family/read";
import { answerPersonal } from "./personal/answer";
import { indexPersonal } from "./personal/personalIndex";
import { readPersonal } from "./personal/read";
import type { Answer, AnsweringDomain, Query, Reading, Setting, Skill, Subject } from "./query";
import type { Question } from "./question";
import { answerWork } from "./work/answer";
import { readWork } from "./work/read";
import { indexWork } from "./work/workIndex";

function skill<Index>(
  indexOf: (setting: Setting) => Index,
  read: (question: Question, index: Index, earlier?: Subject) => Reading,
  answer: (query: Query, index: Index) => Answer | undefined,
): (setting: Setting) => Skill {
  return (setting) => {
    const index = indexOf(setting);
    return {
      read: (question, earlier) => read(question, index, earlier),
      answer: (query) => answer(query, index),
    };
  };
}

export const SKILLS: Record<AnsweringDomain, (setting: Setting) => Skill> = {
  work: skill(indexWork, readWork, answerWork),
  family: skill(indexFamily, readFamily, answerFamily),
  personal: skill(indexPersonal, readPersonal, answerPersonal),
};
