import type { Trades } from "../types";

/** Speakers, teachers and interpreters of a language whose names are the group `@id`. */
function commonLanguage(vi: string, en: string, country: string, origins: string): Trades {
  const id = en.toLowerCase();
  return {
    [id]: {
      vi: `người biết tiếng ${vi}`,
      en: `${en} speaker`,
      names: `@speak + @${id}`,
      topics: `@${id}`,
    },
    [`${id}Teacher`]: {
      vi: `giáo viên tiếng ${vi}`,
      en: `${en} teacher`,
      is: `${id}, languageTeacher`,
      names: `@teach + @${id}`,
      topics: `trung tâm/center/centre + @${id}`,
      needs: `@learn + @${id}`,
    },
    [`${id}Interpreter`]: {
      vi: `phiên dịch tiếng ${vi}`,
      en: `${en} interpreter`,
      is: `${id}, interpreter`,
      or: id,
      names: `@translate + @${id}/${country}`,
      needs: `@visitors + ${origins},
        @unread/hợp đồng/tài liệu/email/thư/contract/document + @${id}`,
      clues: "không hiểu, nói chuyện, đọc, understand",
    },
  };
}

/** So few have a rare language that whoever does will do for any use of it. */
function rareLanguage(vi: string, en: string, origins: string, otherNames?: string): Trades {
  const [id, name] = [en.toLowerCase(), `tiếng ${vi.toLowerCase()}`];
  return {
    [id]: {
      vi: `người biết tiếng ${vi}`,
      en: `${en} speaker`,
      names: `@translate/@teach/@speak + ${name}/${id}`,
      topics: otherNames ? `${name}, ${otherNames}` : name,
      needs: `@visitors/@unread + ${origins}`,
    },
  };
}

export const LANGUAGES: Trades = {
  interpreter: {
    vi: "phiên dịch viên",
    en: "interpreter",
    kind: "broad",
    names: `phiên dịch, thông dịch, thông dịch viên, biên dịch, biên dịch viên, biên phiên dịch,
      translator, thông ngôn, dịch giả, người dịch`,
    topics: "dịch cabin, translation, translate, interpreting",
    needs: "dịch + tài liệu/hợp đồng/hồ sơ/giấy tờ/sách",
  },
  languageTeacher: {
    vi: "giáo viên ngoại ngữ",
    en: "language teacher",
    is: "tutor",
    kind: "broad",
    topics: "ngoại ngữ, language center, language school",
  },
  ielts: {
    vi: "giáo viên luyện IELTS",
    en: "IELTS tutor",
    is: "englishTeacher",
    or: "englishTeacher",
    names: "@teach + ielts/toeic/toefl",
    topics: "ielts, ai eo, ai en, toeic, toefl, SAT",
    needs: `6 0/6 5/7 0/7 5/8 0 + cần/lấy/đạt/thi/need/band, sáu chấm, bảy chấm, tám chấm,
      năm chấm năm, band score`,
    clues: "band, chứng chỉ, 6 5, 7 0",
  },
  vietnameseTeacher: {
    vi: "giáo viên tiếng Việt",
    en: "Vietnamese teacher",
    is: "languageTeacher",
    names: "@teach + tiếng việt/vietnamese",
    needs: "@learn + tiếng việt/vietnamese",
    clues: "người nước ngoài, expat",
  },
  english: {
    vi: "người biết tiếng Anh",
    en: "English speaker",
    names: "@speak + @english",
    topics: "@english",
  },
  englishTeacher: {
    vi: "giáo viên tiếng Anh",
    en: "English teacher",
    is: "english, languageTeacher",
    names: "@teach + @english",
    topics: "trung tâm/center/centre + @english, tesol, celta, esl",
    needs: `@learn + @english,
      tây/người nước ngoài/khách nước ngoài/foreigners + ú ớ/không nói được/không nghe được/ấp úng/ngại nói`,
    clues: `phát âm, ngữ pháp, từ vựng, giao tiếp, ấp úng, pronunciation, grammar, nghe nói,
      mất căn bản, người bản xứ, nói tiếng tây, fluency, accent, conversation, vocabulary`,
  },
  englishInterpreter: {
    vi: "phiên dịch tiếng Anh",
    en: "English interpreter",
    is: "english, interpreter",
    or: "english, translationAgency",
    names: "@translate + @english/anh việt/việt anh",
    needs: `hợp đồng/tài liệu/email/contract/document + @english,
      chuyển sang/dịch sang/into + @english`,
  },
  signLanguage: {
    vi: "phiên dịch ngôn ngữ ký hiệu",
    en: "sign language interpreter",
    topics: "ngôn ngữ ký hiệu, thủ ngữ, sign language",
  },
  ...commonLanguage(
    "Nhật",
    "Japanese",
    "nhật/nhật bản/japan",
    "nhật/nhật bản/tokyo/osaka/nagoya/kyoto/japanese/japan",
  ),
  ...commonLanguage("Hàn", "Korean", "hàn/hàn quốc/korea", "hàn/hàn quốc/seoul/busan/korean/korea"),
  ...commonLanguage(
    "Trung",
    "Chinese",
    "trung/trung quốc/đài loan/china",
    "trung quốc/đài loan/thượng hải/quảng châu/bắc kinh/chinese/china/shanghai/taiwan/guangzhou/shenzhen/beijing/thâm quyến",
  ),
  ...commonLanguage("Pháp", "French", "pháp/france", "pháp/paris/french/france"),
  ...commonLanguage("Đức", "German", "đức/germany", "đức/berlin/german/germany"),
  ...rareLanguage("Nga", "Russian", "nga/moscow/mát xcơ va/russia", "russian"),
  ...rareLanguage("Tây Ban Nha", "Spanish", "tây ban nha/madrid/barcelona/mexico/spain", "spanish"),
  ...rareLanguage("Ý", "Italian", "người ý/nước ý/milan/rome/italy", "italian, tiếng italia"),
  ...rareLanguage("Bồ Đào Nha", "Portuguese", "bồ đào nha/brazil/lisbon/portugal", "portuguese"),
  ...rareLanguage("Thái", "Thai", "thái lan/bangkok/thailand"),
  ...rareLanguage(
    "Khmer",
    "Khmer",
    "campuchia/phnom penh/cambodia/cambodian",
    "khmer, tiếng campuchia, tiếng miên",
  ),
  ...rareLanguage("Lào", "Lao", "lào/viêng chăn/laos/vientiane"),
  ...rareLanguage("Ả Rập", "Arabic", "ả rập/dubai/saudi/qatar/arab", "arabic"),
  ...rareLanguage("Indonesia", "Indonesian", "indonesia/jakarta", "indonesian, bahasa"),
  ...rareLanguage("Hà Lan", "Dutch", "hà lan/amsterdam/netherlands", "dutch"),
  ...rareLanguage("Thụy Điển", "Swedish", "thụy điển/stockholm/sweden", "swedish"),
  ...rareLanguage("Ba Lan", "Polish", "ba lan/warsaw/poland"),
  ...rareLanguage("Séc", "Czech", "séc/prague", "tiếng tiệp"),
  ...rareLanguage("Hindi", "Hindi", "ấn độ/delhi/mumbai/india", "hindi, tiếng ấn độ"),
  ...rareLanguage("Myanmar", "Burmese", "myanmar/yangon", "burmese"),
  ...rareLanguage("Thổ Nhĩ Kỳ", "Turkish", "thổ nhĩ kỳ/istanbul", "turkish"),
  translationAgency: {
    vi: "dịch vụ dịch thuật",
    en: "translation agency",
    is: "interpreter",
    or: "interpreter",
    topics: "dịch thuật, dịch công chứng, translation company",
    needs: "dịch + có dấu/công chứng/hồ sơ/giấy tờ",
  },
};
