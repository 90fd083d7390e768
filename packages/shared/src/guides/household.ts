import type { Guides } from "./guide";

export const householdGuides: Guides = {
  "family-sharing": {
    en: `# Share with family

Everyone you invite sees and edits the same members, timetables, pick-ups, exams, appointments and events. Work, money, contacts and chats are never shared.

- **Invite someone** shows a link and a QR code. It admits one person, who needs no company. It holds your family's key, so send it to them alone.
- Edits made offline are sent later. If two people change the same detail, the later one counts.
- When someone hands a pick-up over, the others see it on Home.
- On a new phone, sign in and open a link from **Link another device**.
- Whoever has been in longest can remove someone. Those who leave keep their copy, and cannot read later changes.

The server stores the calendar encrypted, and has no key to it.`,
    vi: `# Lịch chung cả nhà

Người được mời cùng xem và sửa thành viên, lịch học, lịch đón, lịch thi, lịch hẹn và sự kiện. Công việc, thu chi, quan hệ và trò chuyện không bao giờ được chia sẻ.

- **Mời người nhà** tạo link và mã QR cho một người, không cần thuộc công ty. Link chứa khóa của nhà bạn nên chỉ gửi riêng cho người đó.
- Thay đổi lúc mất mạng sẽ được gửi sau. Hai người cùng sửa một chi tiết thì lần sửa sau được giữ.
- Khi đổi người đón, cả nhà sẽ thấy ở Trang chủ.
- Đổi điện thoại thì đăng nhập rồi mở link từ mục **Kết nối thêm máy**.
- Người tham gia sớm nhất có quyền gỡ người khác. Ai rời đi vẫn giữ bản của mình nhưng không đọc được thay đổi về sau.

Máy chủ chỉ lưu bản đã mã hóa và không có khóa để mở.`,
  },
};
