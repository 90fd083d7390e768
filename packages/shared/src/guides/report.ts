import type { Guides } from "./guide";

export const reportGuides: Guides = {
  report: {
    en: `# Progress report

It opens on all time and on every company that you manage, with whoever is furthest behind on top. **Tap any figure or bar to see exactly the tasks that it counts.**

## Choose what to count
- Tap the company under the title to see one alone.
- Choose a week, month or quarter and step with the arrows, or tap **Dates**.
- Tap the name of a project or department to see it alone.
- Meetings and trips count only when their chip is on.

## How it counts
- A task falls on its due date, else its start, else the day it was added.
- Completion is done out of all that is not cancelled.
- **Overdue from before** is open work that was due before the period.
- The trend goes by the day on which each task was completed.
- **Who is behind** counts all that is overdue now, whenever it was due.

## The work itself

This part lists what was finished in the period (on all time: this week), what awaits review, what is overdue or blocked and why, and what is due by the end of next week. **See all** groups it by department, project or person.

## Who is free
In Work's management panel. Each cell is one person's day; tap it for the details. A lock is a meeting or trip that you may not read.

## Share
The button at the top right sends text for a chat, a PDF to print, an Excel workbook with every task, a CSV or a picture. Without a connection you see the last report, with its time.`,
    vi: `# Báo cáo tiến độ

Báo cáo mở sẵn với toàn bộ thời gian và mọi công ty bạn quản lý, ai trễ nhiều nhất đứng đầu. **Bấm vào con số hay cột nào cũng xem được đúng những việc đó.**

## Chọn phạm vi
- Bấm tên công ty dưới tiêu đề để xem riêng từng công ty.
- Chọn tuần, tháng, quý rồi dùng mũi tên để đổi kỳ, hoặc bấm **Chọn ngày**.
- Bấm tên dự án hoặc phòng ban để xem riêng.
- Lịch họp, công tác chỉ được tính khi bật **Tính cả họp, công tác**.

## Cách tính
- Mỗi việc tính vào ngày đến hạn; không có thì lấy ngày bắt đầu, rồi đến ngày tạo.
- Tiến độ là số việc đã xong trên tổng số việc không bị hủy.
- **Quá hạn từ kỳ trước** là việc đến hạn trước kỳ đang xem mà vẫn chưa xong.
- Biểu đồ hoàn thành tính theo ngày làm xong của từng việc.
- **Ai đang trễ việc** tính mọi việc đang quá hạn, bất kể hạn thuộc kỳ nào.

## Nội dung công việc
Liệt kê việc đã xong trong kỳ (nếu chọn Tất cả thì là tuần này), việc chờ duyệt, việc quá hạn hoặc đang vướng kèm lý do, và việc đến hạn từ nay đến hết tuần sau. Bấm **Xem tất cả** để nhóm theo phòng ban, dự án hoặc nhân sự.

## Ai rảnh, ai bận
Mở từ Bảng quản lý trong mục Công việc. Mỗi ô là một ngày của một người, bấm vào để xem chi tiết. Ổ khóa là cuộc họp hoặc chuyến công tác mà bạn không có quyền xem.

## Chia sẻ
Nút ở góc trên bên phải gửi báo cáo dạng tin nhắn, PDF để in, tệp Excel có danh sách từng việc, tệp CSV hoặc ảnh. Khi mất mạng, bạn vẫn xem được báo cáo gần nhất kèm thời điểm lấy số liệu.`,
  },
  inbox: {
    en: `# Inbox

You are told here when someone gives you a task, adds you to one, or comments on it, and when it is moved, sent back or cancelled. Of work that you assigned, you hear when it is handed in, completed, postponed, cancelled or blocked. Tap an entry to open its task. It is then marked as read on all your devices.

**A closed app looks for news only when the phone lets it:** at best every 15 minutes, and on an iPhone often just a few times a day. For something urgent, call.

## Reminders
Once a task is on your phone, its reminder comes even while the app is closed. In a browser, the page must stay open.

- With a date but no time: at 08:00 that day.
- With a time: 1 hour before a deadline, 15 minutes before a meeting, 2 hours before a trip.`,
    vi: `# Thông báo

Bạn được báo khi có người giao việc, mời bạn tham gia, bình luận, đổi thời gian, yêu cầu làm lại hoặc hủy việc. Với việc bạn giao, bạn được báo khi việc được gửi duyệt, hoàn thành, dời hạn, bị hủy hoặc gặp vướng. Bấm vào từng mục để mở công việc. Đã đọc trên một máy thì máy khác cũng tính là đã đọc.

**Khi ứng dụng đang tắt, Nhịp chỉ kiểm tra tin mới lúc điện thoại cho phép:** nhanh nhất 15 phút một lần, trên iPhone có khi chỉ vài lần mỗi ngày. Việc gấp thì nên gọi điện.

## Nhắc việc
Việc đã về điện thoại thì vẫn được nhắc dù ứng dụng đang tắt. Nếu dùng trình duyệt, bạn cần để trang mở.

- Việc chỉ có ngày: nhắc lúc 08:00 hôm đó.
- Việc có giờ: nhắc trước hạn 1 tiếng, trước cuộc họp 15 phút, trước chuyến công tác 2 tiếng.`,
  },
  admin: {
    en: `# Admin

## Bring in your lists
**Import staff**, then **Import tasks**, from an .xlsx, a CSV or a paste. Check **Columns** and the rows under **To check** before adding; tap a row to correct it. Importing the same list again adds nothing twice. Then **Hand out links**, one by one or as printed QR codes.

## Invite a colleague
Tap **Invite a colleague**, enter their name and their email or phone, and choose a role. Send them the link, or let them scan the QR code. The link works once, for 7 days. You can assign them work at once. If the link gets lost, open them under **Members and roles** and tap **Invitation link**.

A **Manager** runs the whole company. A **Department head** assigns and sees the work of their own department only, so choose that too.

## Members
Open a member to change their role or department, to make a **password reset link**, or to remove them. Before removing someone you can hand their open tasks to a colleague. A company always keeps one admin. If someone loses a phone, tap **Sign out everywhere**.

## Companies
The parent company's admins add member companies. Its managers see the work of all of them; a member company sees only its own.

## Server

The parent company's admins see when the **Nightly backup** last ran, and can turn **Family sharing** off.

## Task types, content and guides
Managers can also edit task types, from Work's management panel. Write articles and directory entries in their own modules. Under **Guides**, your own text replaces the built-in guide of any screen.`,
    vi: `# Quản trị

## Nhập danh sách có sẵn
Bấm **Nhập danh sách nhân viên**, rồi **Nhập bảng công việc**, từ tệp .xlsx, CSV hoặc dán bảng. Trước khi thêm, hãy xem **Các cột** và những dòng **Cần xem lại**; bấm vào một dòng để sửa. Nhập lại cùng một bảng sẽ không bị trùng. Sau đó bấm **Gửi link mời** để gửi lần lượt hoặc in mã QR.

## Mời đồng nghiệp
Bấm **Mời đồng nghiệp**, nhập họ tên, email hoặc số điện thoại rồi chọn vai trò. Gửi link cho người đó hoặc cho họ quét mã QR. Link dùng được một lần, trong 7 ngày. Bạn giao việc được ngay. Nếu thất lạc link, hãy mở người đó trong mục **Thành viên và vai trò** rồi bấm **Link mời**.

**Quản lý** phụ trách toàn công ty. **Trưởng phòng** chỉ giao và xem việc trong phòng mình, nên hãy chọn cả phòng ban cho họ.

## Thành viên
Mở trang của thành viên để đổi vai trò, phòng ban, tạo **link đặt lại mật khẩu** hoặc xóa khỏi công ty. Trước khi xóa, bạn có thể bàn giao các việc chưa xong cho người khác. Công ty luôn phải còn ít nhất một quản trị viên. Nếu ai bị mất điện thoại, hãy bấm **Đăng xuất mọi thiết bị**.

## Các công ty
Quản trị viên công ty mẹ thêm được công ty thành viên. Quản lý công ty mẹ xem được công việc của cả tập đoàn; công ty thành viên chỉ xem được việc của mình.

## Máy chủ

Quản trị viên công ty mẹ xem được lần **Sao lưu hằng đêm** gần nhất và có thể tắt **Dùng chung lịch gia đình**.

## Loại việc, nội dung và hướng dẫn
Quản lý cũng sửa được loại việc từ Bảng quản lý trong mục Công việc. Bài viết sổ tay và danh bạ được soạn ngay trong từng mục. Ở **Hướng dẫn sử dụng**, bạn có thể viết nội dung riêng thay cho hướng dẫn có sẵn của từng màn hình.`,
  },
};
