import { defineStrings } from "./define";

export const t = defineStrings("signIns", {
  en: {
    title: "Signed-in devices",
    thisDevice: "This device",
    unknownDevice: "Unknown device",
    lastUsed: "Last used: {{time}}",
    hint: "Lost a phone? Sign it out here. If someone may know your password, change that too.",
    end: "Sign out {{device}}",
    endTitle: "Sign out {{device}}?",
    endMessage:
      "It loses access at once, and drops the company's records when it next connects. Its personal data and unsent changes stay there, behind your password.",
    ended: "{{device}} is signed out",
    everywhere: "Sign out everywhere",
    everywhereHint: "For a lost phone",
    everywhereTitle: "Sign {{name}} out everywhere?",
    everywhereMessage:
      "Their devices lose access at once, and drop the company's records when they next connect. They can sign in again with their password.",
    endedEverywhere: "{{name}} is signed out everywhere",
  },
  vi: {
    title: "Thiết bị đã đăng nhập",
    thisDevice: "Thiết bị này",
    unknownDevice: "Thiết bị không rõ",
    lastUsed: "Dùng lần cuối: {{time}}",
    hint: "Bị mất điện thoại? Hãy đăng xuất máy đó tại đây. Nếu nghi bị lộ mật khẩu, bạn nên đổi luôn.",
    end: "Đăng xuất {{device}}",
    endTitle: "Đăng xuất {{device}}?",
    endMessage:
      "Máy đó mất quyền truy cập ngay và sẽ xóa dữ liệu công ty khi có mạng. Dữ liệu cá nhân và các thay đổi chưa gửi vẫn ở trên máy, cần mật khẩu của bạn mới mở được.",
    ended: "Đã đăng xuất {{device}}",
    everywhere: "Đăng xuất mọi thiết bị",
    everywhereHint: "Dùng khi bị mất điện thoại",
    everywhereTitle: "Đăng xuất {{name}} khỏi mọi thiết bị?",
    everywhereMessage:
      "Các máy của người này mất quyền truy cập ngay và sẽ xóa dữ liệu công ty khi có mạng. Họ vẫn đăng nhập lại được bằng mật khẩu.",
    endedEverywhere: "Đã đăng xuất {{name}} khỏi mọi thiết bị",
  },
});
