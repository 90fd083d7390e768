import { defineStrings } from "./define";

export const t = defineStrings("photos", {
  en: {
    unreadable: "That file could not be opened as a picture. Choose a JPEG or PNG photo.",
    tooManyPixels: "That picture is too large to open ({{width}} × {{height}} pixels).",
    tooLarge: "A file can be at most {{most}} MB.",
    empty: "That file is empty.",
    tooMany: "Only the first {{count}} were added.",
    tooMany_one: "Only the first was added.",
    moreLeftOut: "{{count}} more were left out.",
    moreLeftOut_one: "1 more was left out.",
    cameraDenied: "Nhịp may not use the camera. Allow it in your phone's settings.",
  },
  vi: {
    unreadable: "Không mở được tệp này. Hãy chọn ảnh JPEG hoặc PNG.",
    tooManyPixels: "Ảnh quá lớn nên không mở được ({{width}} × {{height}} điểm ảnh).",
    tooLarge: "Mỗi tệp tối đa {{most}} MB.",
    empty: "Tệp này không có nội dung.",
    tooMany: "Chỉ thêm được {{count}} tệp đầu tiên.",
    moreLeftOut: "Còn {{count}} tệp khác không thêm được.",
    cameraDenied:
      "Nhịp chưa được phép dùng máy ảnh. Hãy cho phép trong phần cài đặt của điện thoại.",
  },
});
