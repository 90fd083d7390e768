import type { Guides } from "./guide";

export const accountGuides: Guides = {
  "sign-in": {
    en: `# Sign in

Use the email or phone number that your admin invited. 0912… and +84 912… are the same number.

- **First time here?** Open the invitation link that your admin sent, or paste it under **I have an invitation link**.
- **Forgot your password?** Ask your admin for a reset link.
- **On a phone**, also enter the server's address. It is the start of your invitation link.
- **Left the company, or the server is gone?** Your personal data is still on this device. Choose **Back up my personal data** and enter the password that you last used here.`,
    vi: `# Đăng nhập

Dùng email hoặc số điện thoại mà quản trị viên đã mời. Số 0912… và +84 912… được tính là một.

- **Lần đầu sử dụng?** Mở link mời quản trị viên đã gửi, hoặc dán link vào mục **Tôi có link mời**.
- **Quên mật khẩu?** Nhờ quản trị viên gửi link đặt lại.
- **Trên điện thoại**, bạn cần nhập thêm địa chỉ máy chủ. Đó là phần đầu của link mời.
- **Đã nghỉ việc hoặc máy chủ không còn?** Dữ liệu cá nhân vẫn nằm trên máy này. Chọn **Sao lưu dữ liệu cá nhân** rồi nhập mật khẩu bạn dùng lần cuối trên máy.`,
  },
  setup: {
    en: `# Set up your company

A new server prints a set-up link when it starts. The link works once, and makes the company and its first admin: you.

Afterwards, invite your colleagues. If yours is a group, set up the parent company here and add the member companies later.`,
    vi: `# Thiết lập công ty

Máy chủ mới cài sẽ in ra link thiết lập khi khởi động. Link chỉ dùng được một lần, để tạo công ty và quản trị viên đầu tiên là bạn.

Sau đó, hãy mời đồng nghiệp tham gia. Nếu là tập đoàn, hãy thiết lập công ty mẹ ở đây rồi thêm các công ty thành viên sau.`,
  },
  accept: {
    en: `# Invitation and reset links

A link works once. An invitation lasts 7 days, and a reset link 1 day. If yours has expired, ask your admin for another.

- **On a phone:** open the link in the app, if you will use the app.
- **New account:** choose a password of at least 8 characters.
- **You already have an account:** enter its password. It does not change.
- **Reset:** choose a new password. Your other devices are signed out.`,
    vi: `# Link mời và link đặt lại mật khẩu

Mỗi link chỉ dùng được một lần. Link mời có hạn 7 ngày, link đặt lại mật khẩu có hạn 1 ngày. Nếu link đã hết hạn, hãy nhờ quản trị viên gửi link khác.

- **Trên điện thoại:** nếu định dùng ứng dụng, hãy mở link bằng ứng dụng.
- **Tài khoản mới:** đặt mật khẩu từ 8 ký tự trở lên.
- **Đã có tài khoản:** nhập mật khẩu hiện tại. Mật khẩu không bị thay đổi.
- **Đặt lại:** chọn mật khẩu mới. Các thiết bị khác sẽ bị đăng xuất.`,
  },
  sync: {
    en: `# Sync

You can work without a connection. Each change is saved on this device first, marked with a small cloud, and sent by itself when the server can be reached. Closing the app or signing out loses nothing.

- **Two people edit one item:** both changes are kept. If they changed the same field, the later one wins. A deletion always wins.
- **Not saved:** the server turned the change down, for example because your role changed. It stays here with the reason until you dismiss it, so you can copy the text.
- **Send again:** after the server is restored from a backup, what it lost of your work is listed here. Send it again with one tap. If it belongs to a colleague's task, they send theirs first.
- **Personal data** (family, money, contacts, chats) is not synced, except for a family calendar that you share. Back it up in Settings.`,
    vi: `# Đồng bộ

Bạn vẫn làm việc được khi mất mạng. Mỗi thay đổi được lưu vào máy trước, có biểu tượng đám mây nhỏ, và tự gửi đi khi kết nối lại. Tắt ứng dụng hay đăng xuất đều không làm mất dữ liệu.

- **Hai người cùng sửa một mục:** cả hai thay đổi đều được giữ. Nếu sửa cùng một ô thì lấy lần sửa sau. Nếu một người đã xóa thì mục đó bị xóa.
- **Không được lưu:** máy chủ từ chối thay đổi, chẳng hạn vì vai trò của bạn đã khác. Nội dung và lý do vẫn nằm ở đây cho đến khi bạn bỏ đi, nên bạn có thể chép lại.
- **Gửi lại:** khi máy chủ được khôi phục từ bản sao lưu, những thay đổi bị mất của bạn sẽ hiện ở đây để gửi lại. Nếu thay đổi thuộc việc do đồng nghiệp tạo, hãy chờ họ gửi lại trước.
- **Dữ liệu cá nhân** (gia đình, thu chi, quan hệ, trò chuyện) không được đồng bộ, trừ lịch bạn dùng chung với người nhà. Hãy sao lưu trong phần Cài đặt.`,
  },
};
