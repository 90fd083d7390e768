import { counted } from "../../replyStyles";
import { highest, isIn, matching, Searched, wordsOf } from "../matching";
import type { Answer, Query } from "../query";
import { facts, NOTE_LENGTH, refTo, Wording } from "../wording";
import type { WorkIndex } from "./workIndex";

const OUTCOMES = {
  open: ["open", "đang mở"],
  won: ["won", "đã chốt"],
  lost: ["lost", "đã mất"],
} as const;

export function answerProspects({ about, only, measure }: Query, index: WorkIndex): Answer {
  const words = new Wording(index);
  const matched = matching(about, index.prospects);
  const asked = only === "won" || only === "lost" || only === "open" ? only : undefined;
  // A prospect that is named is shown however its needs ended.
  const status =
    about && !matched.some(({ needs }) => needs.some((need) => need.status === asked))
      ? undefined
      : asked;
  const all = matched.flatMap((prospect) => {
    const named = prospect.needs.filter(({ description }) =>
      about?.some((term) => isIn(new Searched([description]), term)),
    );
    const isByName = about?.some((term) =>
      isIn(new Searched([prospect.name, prospect.industry]), term),
    );
    const needs = (named.length > 0 && !isByName ? named : prospect.needs).filter(
      (need) => need.status === (status ?? need.status),
    );
    return needs.length > 0 || !status ? [{ prospect, needs }] : [];
  });
  const found = measure === "most" ? highest(all, ({ needs }) => needs.length) : all;
  const needCount = found.reduce((sum, { needs }) => sum + needs.length, 0);
  const [en, vi] = status ? OUTCOMES[status] : [];
  return {
    headline: words.headline(
      found.length,
      [
        found.length ? counted(found.length, "prospect") : "no prospects",
        about && `matching “${wordsOf(about)}”`,
        (needCount || status) &&
          `with ${needCount || ""} ${en ?? ""} need${needCount === 1 ? "" : "s"}`.replace(
            / +/g,
            " ",
          ),
      ],
      [
        found.length ? `có ${found.length} khách hàng` : "không có khách hàng nào",
        about && `khớp với “${wordsOf(about)}”`,
        (needCount || status) &&
          `với ${needCount || ""} nhu cầu ${vi ?? ""}`.replace(/ +/g, " ").trim(),
      ],
    ),
    items: found.map(({ prospect: { id, name, kind, title, industry }, needs }) => {
      const wanted = needs.map(
        (need) =>
          need.description.slice(0, NOTE_LENGTH) +
          (status ? "" : ` (${words.say(OUTCOMES[need.status][0], OUTCOMES[need.status][1])})`),
      );
      const who = facts(title, industry);
      return {
        text: `${name}${who && ` (${who})`}${wanted.length > 0 ? `: ${wanted.join("; ")}` : ""}`,
        ref: refTo("prospects", id, kind, name),
      };
    }),
  };
}
