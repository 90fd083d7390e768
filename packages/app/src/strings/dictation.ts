import { defineStrings } from "./define";

export const t = defineStrings("dictation", {
  en: {
    dictate: "Dictate",
    stop: "Stop dictation",
    spoken: "Dictation language",
    sameAsApp: "Same as the app",
    switchFrom: "Listening in {{language}}. Switch language",
    noticeTitle: "Before you dictate",
    notice:
      "Your device's speech service turns your voice into text, and may send the audio to Apple or Google. Nhịp keeps no audio.",
    proceed: "Continue",
    denied: "The microphone is not allowed. Type instead, or allow it in your device's settings.",
    silence: "Nothing was heard. Try again, or type.",
    language:
      "This device cannot recognise that language yet. Add it in the device's voice settings, or type.",
    network: "Dictation needs connection. Type instead.",
    unavailable: "Dictation is not available here. Type instead.",
  },
  vi: {
    dictate: "Nhập bằng giọng nói",
    stop: "Dừng nghe",
    spoken: "Ngôn ngữ nói",
    sameAsApp: "Theo ứng dụng",
    switchFrom: "Đang nghe {{language}}. Đổi ngôn ngữ",
    noticeTitle: "Trước khi dùng giọng nói",
    notice:
      "Dịch vụ nhận dạng của thiết bị sẽ chuyển lời nói thành chữ và có thể gửi âm thanh tới Apple hoặc Google. Nhịp không lưu âm thanh.",
    proceed: "Tiếp tục",
    denied: "Chưa được phép dùng micro. Bạn hãy gõ chữ, hoặc cấp quyền trong cài đặt của máy.",
    silence: "Chưa nghe thấy gì. Bạn hãy nói lại hoặc gõ chữ.",
    language:
      "Máy chưa nhận dạng được ngôn ngữ này. Hãy thêm trong cài đặt giọng nói của máy, hoặc gõ chữ.",
    network: "Nhập bằng giọng nói cần có mạng. Bạn hãy gõ chữ.",
    unavailable: "Hiện không dùng được giọng nói. Bạn hãy gõ chữ.",
  },
});
