import type { Guides } from "./guide";

export const personalGuides: Guides = {
  money: {
    en: `# Income/expense

Tap the round **+** to note money that came in or went out. Each month shows its totals. Tap an entry to edit or delete it.

- **Type amounts your way:** 1,500,000 or 1.500.000, 1500k, 1.5tr, 1tr5, 2 tỷ. The form shows what it read.
- **Category:** tap one, or type your own.
- **Search** looks at categories, notes and amounts in every month, and adds up what it finds.

Your company cannot see these entries. They are only on this device, so back them up in Settings.`,
    vi: `# Thu chi

Bấm nút tròn **+** để ghi một khoản thu hoặc chi. Mỗi tháng có phần tổng riêng. Bấm vào một khoản để sửa hoặc xóa.

- **Gõ số tiền theo thói quen:** 1.500.000, 1500k, 1,5tr, 1tr5, 2 tỷ. Số tiền đọc được sẽ hiện ngay bên dưới.
- **Hạng mục:** chọn sẵn hoặc tự gõ.
- **Tìm kiếm** theo hạng mục, ghi chú và số tiền của mọi tháng, kèm tổng các khoản tìm thấy.

Công ty không xem được các khoản này. Dữ liệu chỉ nằm trên máy, bạn nên sao lưu trong phần Cài đặt.`,
  },
  places: {
    en: `# Hospitality handbook

Keep the restaurants, lodging and gift shops that you use for guests. The nearest come first, in a straight line. Without your location they are sorted by name.

- **Add a place** with **+** at the top, with up to 6 photos.
- **Coordinates:** tap **Use my location** while you are there, or paste them from a map app. If a map shows in the form on your phone, tap it to set the pin.
- **Directions** opens your map app. For a place without coordinates, it goes by the address.

Places and photos are only on this device. Your own location is not sent anywhere.`,
    vi: `# Sổ tay tiếp khách

Lưu nhà hàng, nơi lưu trú và cửa hàng quà tặng bạn hay dùng khi tiếp khách. Nơi gần nhất theo đường chim bay đứng đầu. Nếu chưa bật vị trí, danh sách xếp theo tên.

- **Thêm địa điểm** bằng nút **+** phía trên, kèm tối đa 6 ảnh.
- **Tọa độ:** bấm **Lấy vị trí hiện tại** khi đang ở đó, hoặc dán từ ứng dụng bản đồ. Trên điện thoại, nếu có bản đồ thì bấm vào để đặt ghim.
- **Chỉ đường** mở ứng dụng bản đồ của máy. Địa điểm chưa có tọa độ sẽ được tìm theo địa chỉ.

Địa điểm và ảnh chỉ lưu trên máy này. Vị trí của bạn không được gửi đi đâu.`,
  },
  settings: {
    en: `# Settings

- **Profile:** your name, photo, email and phone. Colleagues see your name and photo.
- **Display:** language, dark mode and text size, for this device.
- **Menu:** drag to reorder Home's modules, or choose **Move with arrows**. A switch hides one without touching its data. **Restore defaults** brings back the original menu.
- **Signed-in devices** lists where you are signed in. Sign a lost phone out there.
- **Sign out** keeps your personal data on this device, hidden from the next person who signs in. On a shared computer, choose to erase it instead.
- **Delete account** erases it, so back up first. A company's last admin must appoint another before leaving.`,
    vi: `# Cài đặt

- **Hồ sơ:** họ tên, ảnh, email và số điện thoại. Đồng nghiệp thấy tên và ảnh của bạn.
- **Hiển thị:** ngôn ngữ, chế độ tối và cỡ chữ trên máy này.
- **Menu:** kéo để sắp xếp các mục ở Trang chủ, hoặc chọn **Dùng nút mũi tên**. Tắt công tắc để ẩn một mục, dữ liệu vẫn còn nguyên. **Khôi phục mặc định** đưa menu về như ban đầu.
- **Thiết bị đã đăng nhập** cho biết bạn đang đăng nhập ở đâu. Nếu mất điện thoại, hãy đăng xuất máy đó tại đây.
- **Đăng xuất** vẫn giữ dữ liệu cá nhân trên máy; người đăng nhập sau không xem được. Trên máy dùng chung, bạn có thể chọn xóa luôn dữ liệu.
- **Xóa tài khoản** xóa luôn dữ liệu đó, nên hãy sao lưu trước. Quản trị viên duy nhất của công ty cần chỉ định người thay trước khi xóa.`,
  },
  backup: {
    en: `# Backup and restore

Personal data is only on this device, apart from a calendar that you share with family. A backup is one encrypted file that opens on any phone or browser, under any account.

- **Back up:** choose a password of at least 8 characters, then keep the file away from this device. Nobody can recover a forgotten password.
- **Restore:** choose the file and enter its password. You see what it holds before it replaces your personal data. It does not merge.
- **Undo last restore**, in Settings, brings back what was there before. Repeat it to undo earlier restores.
- **Home reminds you** when your data has changed and has had no backup for 30 days.
- **A browser may erase its data.** If it might, Home leads you to back up and install Nhịp.
- **Cannot sign in?** Choose **Back up my personal data** on the sign-in screen.

A backup holds no company records, AI permissions or your own photos for assistants.`,
    vi: `# Sao lưu và khôi phục

Dữ liệu cá nhân chỉ nằm trên máy này, trừ lịch bạn dùng chung với người nhà. Bản sao lưu là một tệp đã mã hóa, mở được trên mọi điện thoại hay trình duyệt, bằng bất kỳ tài khoản nào.

- **Sao lưu:** đặt mật khẩu từ 8 ký tự, rồi cất tệp ở ngoài máy. Quên mật khẩu thì không ai lấy lại được.
- **Khôi phục:** chọn tệp và nhập mật khẩu. Bạn được xem trước nội dung. Bản sao lưu sẽ thay toàn bộ dữ liệu cá nhân, không gộp thêm.
- **Hoàn tác lần khôi phục** trong Cài đặt đưa dữ liệu về như trước đó. Bấm tiếp để hoàn tác các lần khôi phục trước.
- **Trang chủ sẽ nhắc** khi dữ liệu có thay đổi mà đã 30 ngày chưa sao lưu.
- **Trình duyệt có thể tự xóa dữ liệu.** Khi có nguy cơ đó, Trang chủ hướng dẫn bạn sao lưu và cài Nhịp vào máy.
- **Không đăng nhập được?** Chọn **Sao lưu dữ liệu cá nhân** ở màn hình đăng nhập.

Bản sao lưu không chứa dữ liệu công ty, quyền đã cấp cho AI và ảnh riêng của trợ lý.`,
  },
};
