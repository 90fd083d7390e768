import type { Bilingual } from "../locale";
import type { Domain } from "./records";

/** Questions that are answered from the records, with or without a language model. */
export const SUGGESTIONS: Record<Domain, Bilingual[]> = {
  work: [
    { en: "What is overdue?", vi: "Việc nào đang quá hạn?" },
    { en: "What do I have today?", vi: "Hôm nay tôi có việc gì?" },
    { en: "What is due this week?", vi: "Tuần này có việc gì đến hạn?" },
    { en: "When is my next meeting?", vi: "Cuộc họp tiếp theo của tôi là khi nào?" },
    { en: "Which prospects have open needs?", vi: "Khách hàng nào đang có nhu cầu?" },
  ],
  family: [
    { en: "When is the next exam?", vi: "Kỳ thi tiếp theo là khi nào?" },
    { en: "What classes are there today?", vi: "Hôm nay các con học gì?" },
    { en: "Who collects the children today?", vi: "Hôm nay ai đón con, lúc mấy giờ?" },
    { en: "What classes are there tomorrow?", vi: "Ngày mai các con học gì?" },
    { en: "Which events are coming up?", vi: "Sắp tới có sự kiện gì?" },
  ],
  personal: [
    { en: "How much did I spend this month?", vi: "Tháng này tôi đã chi bao nhiêu?" },
    { en: "How much did I earn last month?", vi: "Tháng trước tôi thu bao nhiêu?" },
    { en: "Who should I contact?", vi: "Tôi nên liên hệ với ai?" },
    { en: "Which restaurants have I saved?", vi: "Tôi đã lưu những nhà hàng nào?" },
  ],
  private: [],
};
