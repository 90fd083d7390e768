import type { Guides } from "./guide";

export const familyGuides: Guides = {
  "family-today": {
    en: `# Family: Today

**Right now** shows where each child is, and who collects them when. Below it are today and tomorrow, with finishing times.

- Tap a child's chip to see only them. The same filter holds on Timetable and Exams.
- Tap a lesson to cancel or move it.
- An amber note means that a child has two classes at once, or that one adult is due at two places less than 15 minutes apart.

## My day

Say which adult you are, and **My day** lists your meetings, trips and timed tasks with your pick-ups, appointments and events. When two clash, one tap hands that day's pick-up to another adult. You are reminded 30 minutes ahead. Your company sees none of it.

Tap a block of lessons to choose who collects, on that date or every week, and whether the child has lunch at school.

The family calendar stays on this device unless you choose **Share with family**, under Members. Back it up in Settings.`,
    vi: `# Lịch gia đình: Hôm nay

Mục **Lúc này** cho biết từng con đang ở đâu, mấy giờ ai đón. Bên dưới là lịch hôm nay và ngày mai, kèm giờ tan học.

- Bấm vào tên một con để xem riêng. Bộ lọc này dùng chung cho Lịch học và Lịch thi.
- Bấm vào buổi học để cho nghỉ hoặc dời buổi.
- Dòng màu vàng báo con bị trùng giờ, hoặc một người phải đón ở hai nơi cách nhau chưa tới 15 phút.

## Ngày của tôi

Chọn bạn là ai trong nhà, **Ngày của tôi** sẽ xếp lịch họp, công tác và việc có giờ cùng với giờ đón con, lịch hẹn và sự kiện. Khi trùng giờ, bấm một lần để nhờ người khác đón hôm đó. Ứng dụng nhắc trước 30 phút. Công ty không thấy mục này.

Bấm vào một buổi học để chọn người đón, riêng hôm đó hoặc hằng tuần, và bật tắt bán trú.

Lịch gia đình chỉ lưu trên máy này, trừ khi bạn bật **Lịch chung cả nhà** ở trang Thành viên. Hãy sao lưu trong Cài đặt.`,
  },
  "family-timetable": {
    en: `# Timetable

Each child has a column. Choose one child to see their days side by side. Swipe sideways for another week.

School periods are tinted, extra classes have a dashed outline, and exams are solid. The red line is now, and the small date is the lunar one.

## Enter a timetable

Tap **+**, then **Paste a timetable**, and paste the teacher's message, cells from Excel or text copied from a photo. Check the grid, then save. Earlier weeks keep the old timetable.

From paper:

1. Tap **+**, then **Fill in school timetable**.
2. Tap the subjects in the order of the paper one. **Next day** skips the rest of a day.
3. Tap the times at the left to set the school's bells. If they change during the term, earlier weeks keep the old times.

For an extra class choose **Add class**: it can take several days, every other week, or a single date. For a parents' meeting or the dentist, choose **Add appointment**.

## Changes

Tap a lesson to cancel it, move it or add a make-up class. For a sick day, **Cancel all these lessons** takes the whole morning off. Other weeks stay as they are. **Add break** pauses classes for Tết or summer.

## Share

The share button sends the week as a picture, or a calendar file that other calendars import.`,
    vi: `# Lịch học

Mỗi con một cột. Chọn một con để xem các ngày cạnh nhau. Vuốt ngang để sang tuần khác.

Tiết chính khóa có nền nhạt, lớp học thêm có viền nét đứt, lịch thi có nền đậm. Vạch đỏ là giờ hiện tại, số nhỏ dưới ngày là ngày âm lịch.

## Nhập thời khóa biểu

Bấm **+**, chọn **Dán thời khóa biểu** rồi dán tin nhắn của giáo viên, các ô từ Excel hoặc chữ chép từ ảnh. Kiểm tra lại rồi lưu. Các tuần trước vẫn giữ thời khóa biểu cũ.

Nếu chép từ bản giấy:

1. Bấm **+**, chọn **Nhập thời khóa biểu**.
2. Bấm lần lượt từng môn theo bản giấy. **Hôm sau** bỏ qua các tiết còn lại của ngày đó.
3. Bấm cột giờ bên trái để chỉnh giờ vào học của trường. Nếu trường đổi giờ giữa kỳ, các tuần trước vẫn giữ giờ cũ.

Với lớp học thêm, chọn **Thêm lớp học**: có thể học nhiều buổi trong tuần, cách tuần hoặc chỉ một buổi. Với họp phụ huynh hay khám răng, chọn **Thêm lịch hẹn**.

## Khi có thay đổi

Bấm vào buổi học để cho nghỉ, dời buổi hoặc thêm buổi học bù. Khi con ốm, chỉ cần chọn **Nghỉ cả buổi**. Các tuần khác giữ nguyên. Dịp Tết hay hè, hãy dùng **Thêm kỳ nghỉ**.

## Chia sẻ

Nút chia sẻ gửi lịch tuần dưới dạng ảnh, hoặc tệp lịch để nhập vào ứng dụng lịch khác.`,
  },
  "family-exams": {
    en: `# Exams

The nearest exam is the large countdown. The rest follow by date, and past ones are grey.

- Tap **+**, then **Add exam**. Time, room and note are optional.
- **Add exam week** takes a pasted list, or several subjects tapped in turn.
- Exams show on the timetable, and each child's next one is on Home.
- Reminders come at 19:00, 7, 3 and 1 days before.`,
    vi: `# Lịch thi

Môn thi gần nhất được đếm ngược ở thẻ lớn. Các môn khác xếp theo ngày, môn đã thi có màu xám.

- Bấm **+**, chọn **Thêm lịch thi**. Giờ, phòng thi và ghi chú có thể để trống.
- **Thêm cả đợt thi** cho phép dán cả lịch thi, hoặc bấm lần lượt nhiều môn.
- Lịch thi hiện cả trong Lịch học. Trang chủ hiện môn sắp thi của từng con.
- Ứng dụng nhắc lúc 19:00, trước 7, 3 và 1 ngày.`,
  },
  "family-members": {
    en: `# Members

Each member has a colour and an initial, which follow them everywhere.

- Tap a member for their timetables, extra classes, appointments and exams.
- **Copy to a new term** keeps the old timetable, ends it, and opens the copy for changes.
- A **break** pauses the classes of the members you choose. Exams and one-off classes stay.
- Deleting a member deletes their classes, appointments and exams too.`,
    vi: `# Thành viên

Mỗi người có một màu và một chữ cái riêng, dùng ở mọi màn hình.

- Bấm vào một người để xem thời khóa biểu, lớp học thêm, lịch hẹn và lịch thi.
- **Chép sang kỳ mới** kết thúc thời khóa biểu cũ và mở bản chép để bạn sửa.
- **Kỳ nghỉ** tạm dừng lịch học của những người được chọn. Lịch thi và buổi học bù vẫn giữ nguyên.
- Xóa một thành viên sẽ xóa cả lịch học, lịch hẹn và lịch thi của người đó.`,
  },
  events: {
    en: `# Events

**Upcoming** lists birthdays, anniversaries, death anniversaries, weddings and funerals, soonest first. **Search** finds past ones too.

- Tap **+** to add one, by the solar or the Vietnamese lunar calendar. Both dates are shown.
- A yearly lunar date needs only its day and month.
- In a lunar month of 29 days, the 30th falls on the 29th. A leap-month date falls in the ordinary month. In common years, 29 February falls on the 28th.
- Reminders come at 08:00, as many days ahead as you choose and again on the day.`,
    vi: `# Sự kiện

**Sắp tới** liệt kê sinh nhật, ngày kỷ niệm, ngày giỗ, việc hiếu hỷ, gần nhất xếp trước. **Tìm kiếm** tìm được cả sự kiện đã qua.

- Bấm **+** để thêm, theo dương lịch hoặc âm lịch. Ứng dụng luôn hiện cả hai ngày.
- Sự kiện âm lịch hằng năm chỉ cần ngày và tháng.
- Gặp tháng thiếu, ngày 30 tính vào ngày 29. Ngày thuộc tháng nhuận tính vào tháng chính. Năm không nhuận, ngày 29/2 tính vào 28/2.
- Ứng dụng nhắc lúc 08:00, trước số ngày bạn chọn và nhắc lại vào đúng ngày.`,
  },
};
