import type { Guides } from "./guide";

export const peopleGuides: Guides = {
  people: {
    en: `# Network
The people you know, closest first. They stay on this device.

- Give each person a **closeness** from 1 to 5, and tags or a note about what they do. **Find someone** searches those words.
- Set **Remind me every** to keep in touch. When that many days have passed since the last contact, or since you added them, they appear under **Reminders** and the bell on Home counts them.
- **Log contact** records today and starts the interval again. After **Call**, you can dictate a note, which later searches use.
- To record an earlier day, open the person and choose **Write an entry**.`,
    vi: `# Quan hệ
Những người bạn quen, ai thân nhất xếp trước. Danh sách chỉ nằm trên máy này.

- Chọn **độ thân** từ 1 đến 5, thêm nhãn hoặc ghi chú về nghề của họ. **Tìm người** sẽ dựa vào những chữ đó.
- Đặt **Nhắc liên lạc sau** để giữ liên lạc. Đủ số ngày kể từ lần liên lạc gần nhất (hoặc từ ngày thêm), người đó hiện trong **Nhắc nhở** và được đếm ở chuông Trang chủ.
- Bấm **Đã liên lạc** để ghi nhận hôm nay và tính lại từ đầu. Sau khi **Gọi**, bạn có thể đọc một ghi chú để sau này dễ tìm.
- Muốn ghi cho ngày trước đó, hãy mở người ấy và chọn **Thêm vào nhật ký**.`,
  },
  "people-import": {
    en: `# Import contacts
Bring in people from this phone's contacts or from a vCard (.vcf) file.

- Nothing is saved until you choose people and tap **Import**.
- Contacts are merged only when their names agree and they share a mobile number or an email, or when nothing in them differs. **Merges** lists them, and each has a switch to keep them apart.
- Import again at any time: only what is new is offered. Someone you already have only gains the details that were empty.
- **Skipped** names each contact that was left out, and why.
- Birthdays can be added to Events with the switch above the button.
- Imported people start at closeness 2, with no reminder.`,
    vi: `# Nhập danh bạ
Lấy người quen từ danh bạ điện thoại hoặc từ tệp vCard (.vcf).

- Chưa có gì được lưu cho tới khi bạn chọn người và bấm **Nhập**.
- Các liên hệ chỉ được gộp khi tên khớp nhau và chung số di động hoặc email, hoặc khi không có gì khác nhau. Mục **Sẽ gộp** liệt kê từng trường hợp; tắt công tắc để giữ riêng.
- Có thể nhập lại bất cứ lúc nào: máy chỉ đưa ra những gì mới. Người đã có chỉ được bổ sung những mục còn trống.
- Mục **Không nhập được** cho biết liên hệ nào bị bỏ qua và vì sao.
- Bật công tắc phía trên nút Nhập để thêm sinh nhật vào Sự kiện.
- Người mới nhập có độ thân 2 và chưa đặt nhắc.`,
  },
  find: {
    en: `# Find someone
Tap the microphone, or hold the app's icon and choose **Find someone**, and say who you need. The best match is read aloud. Then say "call", "someone else", "stop", or another question.

- Name a trade ("a tax accountant") or a problem ("my child has a fever").
- Add conditions: a city, "close" (closeness 4 or 5), "not contacted for 3 months".
- Follow up to narrow the answer: "only in Hà Nội".
- Colleagues and your own sales contacts are listed too. They are found on this device and never sent.
- If the right person is missing, tap **Point to the right person**. They get a tag, and are found next time.
- Say "Save Mr Nam, a glazier in Hà Đông, 0912…" to fill in a new person.
- The language under the text box is the one that the microphone listens for.

## What is sent
With your permission, your question and your network go to your company's server, without phone numbers or emails. With no connection, the search runs on this device and says so.`,
    vi: `# Tìm người
Bấm micro, hoặc nhấn giữ biểu tượng ứng dụng và chọn **Tìm người**, rồi nói bạn đang cần ai. Máy sẽ đọc tên người phù hợp nhất. Sau đó hãy nói "gọi", "người khác", "thôi" hoặc hỏi tiếp.

- Nói tên nghề ("kế toán thuế") hoặc việc đang gặp ("con tôi bị sốt").
- Thêm điều kiện: tỉnh thành, "thân" (độ thân 4 hoặc 5), "3 tháng chưa liên lạc".
- Hỏi tiếp để lọc lại kết quả: "ở Hà Nội thôi".
- Đồng nghiệp và khách hàng của bạn cũng được liệt kê. Họ được tìm ngay trên máy, không gửi đi đâu.
- Nếu chưa ra đúng người, bấm **Chọn đúng người cần tìm**. Người đó được gắn nhãn để lần sau tìm ra ngay.
- Nói "Lưu anh Nam, làm nhôm kính ở Hà Đông, 0912…" để điền sẵn một người mới.
- Ngôn ngữ ghi dưới ô nhập là ngôn ngữ micro sẽ nghe.

## Những gì được gửi đi
Khi bạn cho phép, câu hỏi và danh sách người quen được gửi tới máy chủ công ty, không kèm số điện thoại hay email. Lúc mất mạng, máy tự tìm và báo rõ điều đó.`,
  },
  assistants: {
    en: `# AI assistants
Four assistants, each with its own chat and its own data.

- **Work** sees tasks and prospects.
- **Family** sees members, classes, exams, appointments and events.
- **Personal** sees income and expenses, places and your network.
- **Private** sees only what you write to it.

Ask as you would ask a person, and follow up: “Who is late this week?”, then “And Lan?”. An answer says how it read you and links to its records.

A command such as “Log 500k for petrol” only fills in a form, which you save. Private is a notebook: tell it something and ask for it later. That stays on your device.

## Your permission
Before the first send you see what goes and where, and can read every record. **Cancel** sends nothing and keeps your text. In **AI settings** you can be asked before every send, withdraw permission, and change each assistant's name, avatar and reply style.`,
    vi: `# Trợ lý AI
Bốn trợ lý, mỗi trợ lý có cuộc trò chuyện và dữ liệu riêng.

- **Công việc** xem được công việc và khách hàng tiềm năng.
- **Gia đình** xem được thành viên, lịch học, lịch thi, lịch hẹn và sự kiện.
- **Cá nhân** xem được thu chi, địa điểm và người quen.
- **Riêng tư** chỉ thấy những gì bạn viết.

Cứ hỏi như hỏi một người, rồi hỏi tiếp: “Tuần này ai đang trễ việc?”, “Còn Lan?”. Câu trả lời cho biết trợ lý đã hiểu thế nào và dẫn tới từng mục.

Câu lệnh như “Ghi 500 nghìn tiền xăng” chỉ điền sẵn biểu mẫu, bạn bấm Lưu thì mới ghi. Trợ lý Riêng tư là cuốn sổ tay: bạn cứ ghi vào rồi hỏi lại khi cần, tất cả chỉ nằm trên máy bạn.

## Quyền của bạn
Trước lần gửi đầu, bạn được xem những gì sẽ gửi, gửi tới đâu, và đọc được từng mục. Bấm **Hủy** thì không gửi gì và vẫn giữ nội dung đã nhập. Trong **Cài đặt AI**, bạn có thể bật hỏi trước mỗi lần gửi, thu hồi quyền, đổi tên, ảnh và cách trả lời của từng trợ lý.`,
  },
};
