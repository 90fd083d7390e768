import type { Guides } from "./guide";

export const companyGuides: Guides = {
  opportunities: {
    en: `# Opportunities
Keep potential **companies**, **contacts** and their **needs**. The floating round button switches between the three pages.

- Tap **+** to add one, or open a company to add its contacts and needs.
- Every need belongs to one company or one contact. Swipe it left or open it to mark it **Won** or **Lost**.
- Open a card to call, email or delete.
- Deleting a company deletes its own needs and keeps its contacts.

Sales staff see their own records. Managers see all of them, and can hand a company to someone else.`,
    vi: `# Cơ hội kinh doanh
Nơi lưu **công ty**, **cá nhân** tiềm năng và **nhu cầu** của họ. Nút tròn nổi giúp chuyển nhanh giữa ba trang.

- Bấm **+** để thêm, hoặc mở một công ty để thêm người liên hệ và nhu cầu.
- Mỗi nhu cầu thuộc về một công ty hoặc một cá nhân. Vuốt sang trái hoặc mở nhu cầu để chọn **Đã chốt** hay **Không thành**.
- Mở thẻ chi tiết để gọi, gửi email hoặc xóa.
- Xóa công ty sẽ xóa các nhu cầu của công ty đó, nhưng vẫn giữ người liên hệ.

Nhân viên kinh doanh chỉ thấy khách của mình. Quản lý thấy tất cả và có thể đổi người phụ trách.`,
  },
  symbiosis: {
    en: `# Symbiosis
A board of who wants to **sell** and who wants to **buy**, for the whole company.

- Open a listing for its description, and to call or email.
- Sales staff and managers post with **+**. Sales staff change only their own listings.`,
    vi: `# Cộng sinh
Bảng tin **cần bán** và **cần mua** dùng chung cho cả công ty.

- Mở một tin để xem mô tả, gọi điện hoặc gửi email.
- Nhân viên kinh doanh và quản lý đăng tin bằng nút **+**. Nhân viên kinh doanh chỉ sửa được tin của mình.`,
  },
  scripts: {
    en: `# Sales scripts
What to say at each stage of a sale.

- Each stage that you type becomes a filter chip.
- Swipe a script left to copy it into a message.
- Everyone reads them. Sales staff and managers write them.`,
    vi: `# Kịch bản bán hàng
Cách trao đổi với khách ở từng giai đoạn.

- Mỗi giai đoạn bạn nhập sẽ thành một nút lọc.
- Vuốt sang trái để sao chép nội dung rồi dán vào tin nhắn.
- Ai cũng đọc được. Nhân viên kinh doanh và quản lý được soạn, sửa.`,
  },
  vehicles: {
    en: `# Vehicles
The company's vehicles and who has each.

- Filter by **Mine**, **In use** or **Free**.
- Swipe left to schedule maintenance or release a vehicle.
- Managers add and assign vehicles. Whoever has one keeps its maintenance.`,
    vi: `# Xe
Danh sách xe của công ty và người đang giữ xe.

- Lọc theo **Của tôi**, **Đã giao** hoặc **Chưa giao**.
- Vuốt sang trái để lên lịch bảo dưỡng hoặc thu hồi xe.
- Quản lý thêm xe và giao xe. Người giữ xe tự cập nhật lịch bảo dưỡng của xe đó.`,
  },
  maintenance: {
    en: `# Maintenance
Servicing, inspections and other upkeep, soonest first.

- Swipe left to mark it done or postpone it by a week.
- It is **overdue** once its due date has passed.
- Managers change any item, and whoever has a vehicle changes that vehicle's.`,
    vi: `# Bảo dưỡng
Lịch bảo dưỡng, đăng kiểm, bảo trì; việc gần hạn nhất nằm trên cùng.

- Vuốt sang trái để đánh dấu đã xong hoặc dời hạn một tuần.
- Qua ngày hạn mà chưa làm thì báo **Quá hạn**.
- Quản lý sửa được mọi mục; người giữ xe sửa được các mục của xe mình.`,
  },
  handbook: {
    en: `# Internal handbook
How the company and its teams work, and who is who. It can be read without a connection.

- Search looks in titles and text, with or without accents.
- **Ask AI** shows matching articles above the chat. Articles are not sent; from an open article, your message starts with a quote that you can edit.
- Admins write articles with **+**, in Markdown.`,
    vi: `# Sổ tay nội bộ
Quy định của công ty, của đội nhóm và danh bạ. Không có mạng vẫn đọc được.

- Tìm theo tiêu đề và nội dung, gõ có dấu hay không đều được.
- **Hỏi AI** hiện các bài liên quan phía trên cuộc trò chuyện. Bài viết không bị gửi đi; nếu hỏi từ một bài đang mở, tin nhắn sẽ có sẵn đoạn trích để bạn sửa.
- Quản trị viên viết bài bằng nút **+**, theo cú pháp Markdown.`,
  },
  specialised: {
    en: `# Specialised handbook
The company's know-how in **bidding**, **accounting–tax** and **construction**.

- Search looks in the titles and text of all three pages.
- **Ask AI** shows matching articles above the chat.
- Admins write articles with **+**. The parent company's admins can publish to the whole group.`,
    vi: `# Sổ tay nghiệp vụ
Kinh nghiệm của công ty về **đấu thầu**, **kế toán – thuế** và **xây dựng**.

- Ô tìm kiếm tra theo tiêu đề và nội dung của cả ba trang.
- **Hỏi AI** hiện các bài liên quan phía trên cuộc trò chuyện.
- Quản trị viên viết bài bằng nút **+**. Quản trị viên công ty mẹ có thể đăng cho toàn tập đoàn.`,
  },
  directory: {
    en: `# Directory
People across the group, leadership first.

- The round button picks a company.
- Open a card to call, message or email.
- Each company's admins keep its entries, and can list someone when they invite them.`,
    vi: `# Danh bạ công ty
Nhân sự trong toàn tập đoàn, ban lãnh đạo xếp trước.

- Bấm nút tròn để chọn công ty.
- Mở thẻ để gọi, nhắn tin hoặc gửi email.
- Quản trị viên của mỗi công ty cập nhật danh bạ của công ty mình, và có thể đưa người mới vào ngay khi mời.`,
  },
};
