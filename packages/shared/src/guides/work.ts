import type { Guides } from "./guide";

export const workGuides: Guides = {
  work: {
    en: `# Work

Tasks are grouped by when they are due. Tap a group's name to fold it.

- **Add** a task with the plus, or a whole list with the lightning bolt (quick mode).
- **Complete** a task with its circle. Nhịp always asks first.
- **Swipe left** to postpone or complete.
- **Mine, I assigned, Overdue** and **Important** narrow the list. Tap again to see everything.
- **Search** needs no accents, and also finds an assignee or project. With a connection it also finds tasks that ended over 90 days ago.
- If you belong to several companies, tap the title to switch.

A task with no time is overdue only once its day has ended.

## For managers

**Manage**, at the top, opens the management panel: choose a project, a department or a person, open the progress report, or see **Who is free** this week. Tap the company under the title to see **All companies** at once. Press and hold a task to select several, then reassign them or move them to another project. Work that was handed in waits at the top, under **Awaiting review**. A department head manages their own department's tasks only.`,
    vi: `# Công việc

Việc được xếp nhóm theo hạn. Bấm vào tên nhóm để thu gọn.

- **Thêm** một việc bằng dấu cộng, hoặc cả danh sách bằng hình tia sét (Nhập nhanh).
- **Hoàn thành** một việc bằng vòng tròn bên trái. Nhịp luôn hỏi lại trước.
- **Vuốt sang trái** để dời hạn hoặc hoàn thành.
- **Của tôi, Tôi giao, Quá hạn** và **Quan trọng** giúp lọc danh sách. Bấm lần nữa để xem tất cả.
- **Tìm kiếm** không cần gõ dấu, và tìm được theo người thực hiện hay dự án. Khi có mạng, bạn tìm được cả việc đã kết thúc hơn 90 ngày.
- Nếu bạn thuộc nhiều công ty, bấm vào tiêu đề để chuyển.

Việc không ghi giờ chỉ tính là quá hạn khi đã hết ngày.

## Dành cho quản lý

Nút **Quản lý** ở trên cùng mở Bảng quản lý: chọn dự án, phòng ban, người thực hiện, xem báo cáo tiến độ hoặc **Ai rảnh, ai bận** trong tuần. Bấm tên công ty dưới tiêu đề để xem **Tất cả công ty** cùng lúc. Nhấn giữ một việc để chọn nhiều việc, rồi giao lại hoặc đổi dự án. Việc đã gửi duyệt nằm ở nhóm **Chờ duyệt** trên cùng. Trưởng phòng chỉ quản lý việc của phòng mình.`,
  },
  "work-calendar": {
    en: `# Work calendar, meetings and trips

Tap a day to see its agenda, and the month's name to open the whole month. A dot is one entry; a bar is a trip.

- **Work calendar** shows the whole day: dated tasks, meetings and trips. **Meetings** and **Trips** show their own.
- The plus adds an entry on the chosen day.
- **Participants** see the meeting or trip in their own calendar and can comment on it. The form warns you if one of them is busy then.
- For a regular meeting, choose **Repeat** under More. It shows on each of its days. To call off one day, open it and tap **Skip this one**. An edit asks whether it is for this one, the following ones too, or all. **Call off the series** ends it.

Times follow the company's time zone. Months over 90 days ago need a connection.`,
    vi: `# Lịch làm việc, lịch họp và công tác

Bấm vào một ngày để xem lịch ngày đó, bấm vào tên tháng để mở cả tháng. Mỗi chấm là một mục, vạch ngang là chuyến công tác.

- **Lịch làm việc** hiện cả ngày: việc đã có ngày, cuộc họp và chuyến công tác. **Lịch họp** và **Công tác** có trang riêng.
- Dấu cộng thêm một mục vào ngày đang chọn.
- **Người tham gia** sẽ thấy cuộc họp hoặc chuyến đi trên lịch của mình và có thể bình luận. Ai bị trùng lịch sẽ được báo ngay khi bạn nhập.
- Với cuộc họp định kỳ, chọn **Lặp lại** trong Thêm chi tiết. Nghỉ một buổi thì mở buổi đó rồi chọn **Nghỉ lần này**. Khi sửa, bạn chọn áp dụng cho lần này, các lần sau hay tất cả. Muốn dừng hẳn, chọn **Hủy cả lịch lặp**.

Giờ được tính theo múi giờ của công ty. Cần có mạng để xem các tháng cách đây hơn 90 ngày.`,
  },
  "work-task": {
    en: `# A task

- **Complete** asks first, and **Reopen** takes it back. **Status** has the other choices.
- The star marks the task as important.
- The **checklist** breaks it into steps. Two people can tick different steps at once, even offline.
- Everyone who sees the task can **comment**, and add **photos and files** of up to 25 MB, even offline. Photos are reduced and lose their location. Type @ to name a colleague.
- **Activity** lists comments, files, ticked steps and who changed what. The changes need a connection.
- Completing a repeating task adds the next one, and so does cancelling only this one. **Postpone** moves only this one.

The assignee, the creator and managers can edit. Only the creator and managers can delete. A small cloud means that your change is saved on this phone and waiting to be sent.

## Review
Turn on **Needs review** when you assign. The assignee then taps **Hand in**, with a note and photos, and you answer **Accept** or **Redo**. Work is not overdue while it waits, and counts as done from when it was handed in. The assignee cannot cancel it or move its due date, and uses **Ask for more time** instead.

## Stuck or overdue
**I'm stuck** tells whoever assigned the task what is in the way. A colleague's overdue task offers **Remind**, **Call** (the number in the directory) and a ready **Message** for any chat app.`,
    vi: `# Chi tiết công việc

- **Hoàn thành** luôn hỏi lại trước; bấm nhầm thì chọn **Mở lại**. Các lựa chọn khác nằm trong **Trạng thái**.
- Ngôi sao đánh dấu việc quan trọng.
- **Các bước** giúp chia nhỏ việc. Hai người có thể cùng đánh dấu các bước khác nhau, kể cả khi mất mạng.
- Ai xem được việc đều có thể **bình luận**, gửi **ảnh và tệp** (tối đa 25 MB), kể cả khi mất mạng. Ảnh được thu nhỏ và xóa thông tin vị trí. Gõ @ để nhắc tên đồng nghiệp.
- **Hoạt động** gồm bình luận, tệp, các bước đã xong và ai đã sửa gì. Lịch sử thay đổi cần có mạng.
- Xong một việc lặp lại, hoặc chỉ hủy lần này, thì lần kế tiếp sẽ tự được tạo. **Dời hạn** chỉ dời lần này.

Người thực hiện, người tạo và quản lý được sửa. Chỉ người tạo và quản lý được xóa. Hình đám mây nhỏ nghĩa là thay đổi đã lưu trên máy và đang chờ gửi.

## Duyệt việc
Bật **Cần duyệt** khi giao việc. Người thực hiện bấm **Gửi duyệt** kèm ghi chú và ảnh, bạn trả lời **Đạt** hoặc **Làm lại**. Trong lúc chờ duyệt, việc không bị tính quá hạn; khi đạt, việc được tính là xong từ lúc gửi duyệt. Người thực hiện không tự hủy hay dời hạn được, mà dùng **Xin gia hạn**.

## Việc vướng, việc quá hạn
**Báo vướng** cho người giao việc biết bạn đang vướng gì. Với việc quá hạn của đồng nghiệp, bạn có thể **Nhắc việc**, **Gọi** (theo số trong danh bạ) hoặc **Nhắn tin** bằng lời nhắn soạn sẵn.`,
  },
  "work-quick": {
    en: `# Quick mode

Paste a chat, minutes or rows from a sheet, or dictate. Each instruction becomes a task; titles, attendance and greetings are left out.

- **Who:** write it as you would say it: \`Lan to send the quote\`, \`Fix the door (Hùng)\` or \`@Lan\`.
- **When:** anywhere in the line: \`tomorrow at 3pm\`, \`by Friday\`, \`15/1\` (day first), \`in 3 days\`, \`every week\`. Vietnamese works too.
- **Headings:** a line such as \`Lan:\` or \`By Friday:\` applies to the lines below it.
- **After a meeting:** open it and tap **Turn minutes into tasks**.

Where Nhịp is unsure, the preview asks: answer with one tap. If a reading is wrong, tap it and the words go back into the title. Lines that name nobody or no date get the assignee and due date below the preview.`,
    vi: `# Nhập nhanh

Dán tin nhắn, biên bản họp, các dòng Excel, hoặc đọc bằng giọng nói. Mỗi câu giao việc thành một việc; tiêu đề, thành phần và lời chào được bỏ qua.

- **Giao cho ai:** viết như vẫn nói: \`Lan gửi báo giá\`, \`Sửa cửa kho (anh Hùng)\` hoặc \`@Lan\`.
- **Hạn:** ghi ở đâu trong câu cũng được: \`trước 17h thứ 6\`, \`15/1\`, \`cuối tháng\`, \`trong 3 ngày\`, \`hằng tuần\`. Gõ không dấu cũng được.
- **Đề mục:** dòng như \`Chị Lan:\` hay \`Trước thứ 6:\` áp dụng cho các dòng bên dưới.
- **Họp xong:** mở cuộc họp rồi bấm **Giao việc từ biên bản**.

Chỗ nào chưa chắc, Nhịp sẽ hỏi lại ở phần xem trước; bấm một lần để chọn. Nếu hiểu sai, bấm vào đó để giữ nguyên chữ trong tiêu đề. Dòng không ghi tên hay hạn sẽ dùng người thực hiện và hạn chung ở bên dưới.`,
  },
};
