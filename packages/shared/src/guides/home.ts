import type { Guides } from "./guide";

export const homeGuides: Guides = {
  home: {
    en: `# Home
Your day at a glance.

- **Today's tasks** lists your tasks that are overdue, due or starting today, and today's meetings and trips, from all your companies. Tap one to open it.
- **My team**, for managers, counts what waits for your review, what is blocked and what is overdue.
- The small cards count down to each child's next exam and to coming events, nearest first.
- **My day** shows your next pick-up or appointment, and warns when work clashes with one.
- The **bell** counts the people whom it is time to contact. The **inbox** holds news of your work, and of work that you assigned.
- Reorder or hide modules in **Settings → Menu**.

## Who sees what
Work and the company modules are shared through your company's server. Family, events, network, money, places and chats stay on this device, so back them up in Settings. You can share the family calendar and events with your family.

## Without a connection
Keep working. Your edits wait on the device and are sent when the connection returns.`,
    vi: `# Trang chủ
Nhìn nhanh cả ngày của bạn.

- **Việc hôm nay** gồm việc quá hạn, đến hạn hoặc bắt đầu hôm nay, cùng lịch họp và công tác trong ngày, ở mọi công ty của bạn. Bấm vào một việc để mở.
- **Việc tôi quản lý** cho quản lý biết số việc cần duyệt, đang vướng và quá hạn.
- Các thẻ nhỏ đếm ngược tới kỳ thi gần nhất của từng con và các sự kiện sắp tới, gần nhất xếp trước.
- **Ngày của tôi** hiện giờ đón con, lịch hẹn sắp tới và báo khi trùng lịch làm việc.
- **Chuông** báo số người đã đến lúc liên lạc. Mục **Thông báo** có tin về việc của bạn và việc bạn giao.
- Sắp xếp hoặc ẩn bớt tiện ích trong **Cài đặt → Menu**.

## Ai thấy gì
Công việc và các mục của công ty được dùng chung qua máy chủ công ty. Lịch gia đình, sự kiện, quan hệ, thu chi, địa điểm và trò chuyện chỉ nằm trên máy này (trừ lịch bạn dùng chung với người nhà), nên bạn nhớ sao lưu trong Cài đặt.

## Khi mất mạng
Bạn cứ làm việc bình thường. Thay đổi được giữ trên máy và tự gửi khi có mạng lại.`,
  },
};
