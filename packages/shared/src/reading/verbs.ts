import { beginning } from "./phrases";

const VERBS = `gửi gởi gọi làm lập lên nộp mua bán đặt in ký chốt soạn viết sửa thay lắp tháo dọn đi đến qua ra vào về xuống sang ghé
  kiểm xem coi rà đối báo trình xin hỏi nhắc nhắn liên gặp họp tiếp đón đưa chở lái giao nhận lấy trả thu chi chuyển nhập xuất
  tìm kiếm chọn thuê tuyển mời phỏng đào hướng theo giám đôn thúc giục hối đòi xử giải khắc hoàn chuẩn tổ tổng thống cập bổ điều
  chỉnh đo vẽ thiết dựng quay chụp đăng chạy khảo nghiệm bàn thanh tạm quyết tính cân đếm đóng mở dán treo sơn quét lau rửa vệ bảo
  xây đổ cắt hàn khoan ép may nấu pha trồng tưới phun sắp xếp bố phân phối hỗ giúp phụ lo trực triển thực tiến đề nghiên đánh
  duyệt phê thẩm xác thông phát lưu sao scan photo dịch đọc học thi dự tham chăm tư đàm thương trao đổi gia hủy khóa cấp cài nâng
  tạo thêm xóa gỡ tải đẩy kéo mang đem cầm giữ gom gói bọc bốc dỡ vận thử khai kê ghi điền chấm hẹn đảm chịu chủ quản cử trang
  lắng ứng rút nạp tất hạch kết tách gộp lọc so đấu chào trưng tặng biếu thăm viếng chúc ốp lát trát lợp đi nối bơm xả hút thông
  check test fix review update follow book order call send email mail confirm deploy setup post share up upload gửi ship demo train
  prepare finish write draft submit pay buy sign schedule arrange contact visit collect print make create plan get ask find`;
const TWO_WORDS =
  "tổng hợp|tổng kết|tổng vệ sinh|chủ trì|chủ động|trang trí|trang bị|phụ trách|tư vấn|kết nối|gia hạn|gia công|thông báo|đề xuất";
const NOUNS =
  "báo giá(?! cho| lại)|báo cáo (?:tài chính|thuế)$|tổng |chủ |trang |phụ |tư |kết |gia |thông tin|đề |chi (?:phí|nhánh)|bảo hiểm|thiết bị|dự (?:án|toán)|tiến độ|điều (?:hòa|khoản)|hướng |thanh (?!toán|lý|tra)|bàn (?!giao|bạc|với)|tổ (?!chức)|giám đốc|phân xưởng|xây dựng$";

const VERB = beginning([...new Set(VERBS.split(/\s+/))].join("|"));
const LONGER_VERB = beginning(TWO_WORDS);
const NOUN = beginning(NOUNS.replace(/ (?=\||$)| (\(\?![^)]*\))/g, " $1\\p{L}+"));

/** What stands between a person and the verb. */
export const HELPER =
  "ơi|à|sẽ|cần phải|cần|phải|nhớ|hãy|vui lòng|chịu khó|tranh thủ|khẩn trương|cố gắng|ráng|thì|có trách nhiệm|please|pls|to|will|should|needs? to|must";
const HELPS = beginning(`${HELPER}|xong|cùng|tự|cho|em|tiếp tục|báo|bắt đầu|đang|nhé|nha`);

/** Whether these words can begin an instruction. */
export function beginsWithVerb(text: string): boolean {
  return LONGER_VERB.test(text) || (VERB.test(text) && !NOUN.test(text));
}

/** Whether these words can follow the person who is to do them. */
export const canFollowPerson = (text: string): boolean => HELPS.test(text) || beginsWithVerb(text);
