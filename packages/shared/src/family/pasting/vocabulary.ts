import { beginning, only, phrase } from "../../reading/phrases";

/** Subjects as timetables spell them. Others are read too; these tell where one ends. */
const SUBJECTS = [
  "toán(?: học| đại| hình| tư duy| tiếng anh| ta)?|đại(?: số)?|hình(?: học)?|số học|giải tích",
  "(?:ngữ |n\\. ?)?văn|văn học|nv|tập làm văn|tlv|tập đọc|tập viết|chính tả|kể chuyện|học vần",
  "luyện từ (?:và|&) câu|lt ?[&v] ?c|tv|ta|av|nn|anh(?: văn| ngữ)?|ngoại ngữ|ielts|pháp|nhật",
  "(?:tiếng |t\\. ?)(?:việt|anh|pháp|nhật|trung|hàn|đức|nga|hoa)|tanh|tviệt",
  "(?:vật |v\\. ?)?(?:lí|lý)|hóa(?: học)?|sinh(?: học| vật)?|khtn|khxh|khoa(?: học)?|k\\. ?học",
  "khoa học (?:tự nhiên|xã hội)|tự nhiên (?:và |& |- )?xã hội|tn ?[&v-]? ?xh",
  "(?:lịch |l\\. ?)?sử|địa(?: lí| lý)?|(?:lịch sử|sử|ls) ?(?:và|&) ?(?:địa(?: lí| lý)?|đl)|ls-?đl|ls|đl",
  "lịch sử địa (?:lí|lý)",
  "gdcd|công dân|đạo đức|đ\\. ?đức|đđ|(?:gd ?)?kt ?[&-]? ?pl|(?:kinh tế|giáo dục kinh tế) (?:và |& )?pháp luật",
  "(?:giáo dục|gd) (?:công dân|thể chất|địa phương|quốc phòng(?: (?:và |& )?an ninh)?)",
  "gdtc|gdđp|ndgdđp|địa phương|gdqp(?: ?[&-] ?an|an)?|qp(?:-?an)?|quốc phòng|thể dục|thể chất|t\\. ?dục|td",
  "tin(?: học(?: (?:và|&) công nghệ)?)?|công nghệ|c\\. ?nghệ|cnghệ|cn|(?:kĩ|kỹ) thuật|thủ công|nghề|hướng nghiệp",
  "(?:âm |â\\. ?|hát )?nhạc|(?:mĩ |mỹ |m\\. ?)thuật|mt|nghệ thuật|vẽ|họa|múa|võ(?: thuật)?|bơi(?: lội)?",
  "chào cờ|cc|shdc|shl|shcn|sh|sinh hoạt(?: lớp| dưới cờ| đội| sao| chủ nhiệm| tập thể| cuối tuần| đầu tuần)?",
  "(?:hoạt động |hđ )?trải nghiệm(?:(?:,| -| và)? hướng nghiệp| sáng tạo)?|(?:hđtn|tn)(?: ?[,&-]? ?hn)?",
  "hoạt động (?:tập thể|ngoài giờ|ngoại khóa)|hđtt|hđng(?:ll)?|ngll|ngoại khóa|năng khiếu|tự chọn",
  "(?:kĩ|kỹ) năng sống|kns|stem|steam|robotics?|thư viện|đọc (?:sách|thư viện)|tự học|hướng dẫn (?:tự )?học|hdh",
  "luyện (?:chữ|viết|đọc)|rèn chữ|cờ (?:vua|tướng)|bóng (?:đá|rổ|bàn|chuyền)|cầu lông|aerobic|yoga|piano|clb",
  "maths?|mathematics|english|vietnamese|literature|science|physics|chemistry|biology|history|geography",
  "civics|it|ict|computing|computer science|technology|pe|p\\.e\\.?|physical education|music|arts?|drama",
  "assembly|homeroom|library|reading|writing|phonics|swimming|social studies|french|chinese|ethics",
].join("|");
const BEFORE =
  "ôn(?: tập| luyện| thi)?|luyện(?: tập)?|chuyên đề|cđ|tăng cường|tc|tự chọn|bồi dưỡng|phụ đạo|bổ trợ|thực hành|clb|câu lạc bộ";
const AFTER =
  "tăng cường|tc|nâng cao|bổ trợ|tự chọn|bản ngữ|nước ngoài|giao tiếp|tích hợp|quốc tế|cambridge|liên kết";

export const KNOWN = `(?:(?:${BEFORE}) )?(?:${SUBJECTS})(?: (?:${AFTER}))?`;
const KNOWN_ALONE = only(`(?:${KNOWN})(?: ?\\([^()]*\\)| ?\\d|[*+])?`);
export const isKnown = (text: string): boolean => KNOWN_ALONE.test(text);
export const STARTS_KNOWN = beginning(KNOWN);

/** Stands in a period that has no lesson. */
export const NO_LESSON = only(
  "[-–—_x×/.…*0]*|(?:được |hs |học sinh |các con )?nghỉ(?: học| tiết| cả ngày| lễ| tết| bù| hè)?|(?:tiết )?trống|không(?: học| có)?|off|free|none|n/a",
);
/** Takes no period. */
export const RECESS = beginning(
  "(?:giờ )?ra chơi|(?:nghỉ )?giải lao|(?:nghỉ|thể dục|td) giữa (?:giờ|buổi)|truy bài|ăn (?:sáng|xế|nhẹ|phụ|chiều)|(?:đón|trả) (?:trẻ|học sinh|hs)|tan|ra về|(?:15'?|15 phút|sinh hoạt) đầu giờ|break|recess|snack",
);
export const LUNCH = beginning(
  "(?:giờ )?(?:ăn|nghỉ|ngủ)(?:[ ,&-]+(?:ăn|nghỉ|ngủ))? trưa|(?:buổi )?trưa|(?:ăn )?bán trú|lunch",
);

/** Words of the message around a timetable, which no subject has. */
export const CHATTER = phrase(
  "phụ huynh|ph|phhs|bố mẹ|ba mẹ|cha mẹ|anh chị|các (?:con|em|bạn|bé|mẹ|bác)|(?<!(?:hóa|tin|khoa|toán|sinh|tự) )học sinh(?! học| hoạt)|c[ảá]m ơn|trân trọng|thân ái|kính|lưu ý|chú ý|ghi chú|nhớ|mang|mặc|nhắc (?:con|nhở|lại)|đồng phục|áp dụng|thực hiện|bắt đầu|vui lòng|xin|chúc|gửi|giúp|liên hệ|có mặt|vào (?:học|lớp)|đón|họp|nộp|sđt|đt|gvcn|giáo viên|hiệu trưởng|người lập|năm học|học (?:kỳ|kì)|thời khóa biểu|tkb|trường|tổng|thanks?|please|dear|regards|notes?|timetable",
);
/** What follows this heading is advice, even where it names a day and a subject. */
export const NOTES = beginning("lưu ý|chú ý|ghi chú|dặn dò|nhắc nhở|p/?s|notes?");
