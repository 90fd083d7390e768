import { defineStrings } from "./define";

export const t = defineStrings("householdNews", {
  en: {
    changed: "A pick-up has changed",
    handedOver: "{{collector}} now collects {{child}} on {{day}}",
    nobodyCollects: "Nobody is down to collect {{child}} on {{day}}",
    ended: "Your family calendar is no longer shared. Your copy stays on this device.",
    paused: "An admin has turned off family sharing. Your changes wait on this device.",
    locked: "This device is not getting your family's changes. Link it.",
    full: "The shared calendar is full, so your changes stay on this device. Delete old terms to make room.",
    restoreKeeps:
      "Your family calendar and events are shared, so they stay as they are, and gain only what they never had. To go back to the backup's, stop sharing first.",
  },
  vi: {
    changed: "Đổi người đón",
    handedOver: "{{collector}} sẽ đón {{child}} vào {{day}}",
    nobodyCollects: "Chưa có ai đón {{child}} vào {{day}}",
    ended: "Lịch gia đình không còn dùng chung nữa. Bản của bạn vẫn nằm trên máy này.",
    paused: "Quản trị viên đã tắt dùng chung lịch gia đình. Thay đổi của bạn tạm nằm trên máy này.",
    locked: "Máy này chưa nhận được thay đổi của người nhà. Kết nối ngay.",
    full: "Lịch chung đã đầy nên thay đổi của bạn chỉ nằm trên máy này. Hãy xóa bớt các học kỳ cũ.",
    restoreKeeps:
      "Lịch gia đình và sự kiện đang dùng chung nên được giữ nguyên, chỉ thêm những mục chưa từng có. Muốn quay về đúng bản sao lưu, hãy ngừng dùng chung trước.",
  },
});
