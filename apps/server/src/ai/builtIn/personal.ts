import { counted } from "@nhip/shared/assistants/replyStyles";
import { formatVnd } from "@nhip/shared/money/format";
import { totalsOf } from "@nhip/shared/money/totals";
import { duePeople } from "@nhip/shared/people/keepInTouch";
import { isIn, period, takePeriod } from "./periods";
import { countdown, refTo, scope, type Topic } from "./wording";

const MONEY_WORDS = {
  both: "thu chi,số dư,còn dư,balance",
  income: "thu nhập,kiếm,thu,earned,earn,income",
  expense: "chi tiêu,chi phí,chi,tiêu,xài,spending,spend,spent,expenses",
};
const PLACE_WORDS = {
  restaurant: "nhà hàng,quán ăn,restaurants,restaurant",
  lodging: "khách sạn,nơi lưu trú,chỗ ở,hotels,hotel,lodging",
  gift: "cửa hàng quà,quà tặng,gift shops,gift shop",
};

const money: Topic = (question, { records, today, locale }) => {
  const worded = question.takeOne(MONEY_WORDS);
  const within = takePeriod(question, today) ?? period("this month", today);
  const all = records.transactions ?? [];
  const categories = question.takeNames(all.map(({ category }) => category));
  const namesMoney = question.take("tiền,khoản,money");
  // "Tiền điện tháng này" leaves it to the category whether that is in or out.
  const asked =
    worded ?? (namesMoney && all.find(({ category }) => category === categories[0])?.kind);
  if (!asked) return;
  question.take("nhất,most");
  const entries = all.filter(
    ({ date, category }) =>
      isIn(within, date) && (categories.length === 0 || categories.includes(category)),
  );
  const totals = totalsOf(entries);
  const [income, expense, balance] = [totals.income, totals.expense, totals.balance].map((amount) =>
    formatVnd(amount, locale),
  );
  const { en, vi } = within.name;
  const headline = {
    income: { en: `Income ${en}: ${income}`, vi: `Tổng thu ${vi}: ${income}` },
    expense: { en: `Spent ${en}: ${expense}`, vi: `Tổng chi ${vi}: ${expense}` },
    both: {
      en: `Balance ${en}: ${balance}, from ${income} in and ${expense} out`,
      vi: `Chênh lệch ${vi}: ${balance}, thu ${income} và chi ${expense}`,
    },
  }[asked];
  const kind = asked === "income" ? "income" : "expense";
  const groups = Map.groupBy(
    entries.filter((entry) => entry.kind === kind),
    ({ category }) => category,
  );
  return {
    headline: `${headline[locale]}${scope(...categories)}.`,
    items: [...groups]
      .map(([category, group]) => ({ category, count: group.length, sum: totalsOf(group)[kind] }))
      .sort((a, b) => b.sum - a.sum)
      .map(({ category, count, sum }) => ({
        text: `${category}: ${formatVnd(sum, locale)}`,
        detail: [{ en: counted(count, "entry", "entries"), vi: `${count} khoản` }[locale]],
      })),
  };
};

const keepInTouch: Topic = (question, inquiry) => {
  const { records, today, locale } = inquiry;
  if (!question.take("liên hệ,liên lạc,hỏi thăm,keep in touch,get in touch,contact,call")) return;
  question.take("đến hạn,hôm nay,nên,should,due,today,with");
  const due = duePeople(
    (records.persons ?? []).map((person) => ({
      ...person,
      lastContactAt: person.lastContactAt?.slice(0, 10) ?? null,
      createdAt: person.createdAt?.slice(0, 10) ?? null,
    })),
    today,
  );
  const headline = due.length
    ? {
        en: `It is time to contact ${counted(due.length, "person", "people")}.`,
        vi: `Đã đến lúc liên hệ ${due.length} người.`,
      }
    : { en: "Nobody is due for contact.", vi: "Chưa đến hạn liên hệ ai." };
  return {
    headline: headline[locale],
    items: due.map(({ id, name, lastContactAt }) => ({
      text: name,
      detail: [lastContactAt && countdown(lastContactAt, inquiry)],
      ref: { type: "persons", id, evidence: [] },
    })),
  };
};

const places: Topic = (question, { records, locale }) => {
  const category = question.takeOne(PLACE_WORDS);
  if (!category) return;
  question.take("lưu,saved");
  const found = (records.places ?? []).filter((place) => place.category === category);
  const headline = {
    en: `You have saved ${counted(found.length, "place")} of that kind.`,
    vi: `Đã lưu ${found.length} địa điểm loại này.`,
  };
  return {
    headline: headline[locale],
    items: found.map(({ id, name, address }) => ({
      text: name,
      detail: [address],
      ref: refTo("places", id, "name", name),
    })),
  };
};

export const PERSONAL_TOPICS = [money, keepInTouch, places];
