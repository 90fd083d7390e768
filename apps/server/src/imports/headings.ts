import type { SheetField, SheetKind } from "@nhip/shared/api/imports";
import { foldedWords } from "@nhip/shared/text";

/** `other` is a known heading of no use here. */
export type Meaning = SheetField | "number" | "family" | "given" | "other";

export interface Reading {
  meaning: Meaning;
  /** Of two columns for one field, the stronger has it. At 1, the cells must agree. */
  strength: number;
}

type Rule = [meaning: Meaning, strength: number, words: string];

const NUMBER: Rule = ["number", 3, "^(stt|tt|so tt|so thu tu|thu tu|no|s t t|item no|id|so|muc)$"];
const WHO =
  "(nguoi|can bo|cb|nhan vien|nv|nhan su|ca nhan|chuyen vien|cv|thanh vien|tho|ky su|ktv)";

/** The first rule that fits decides. Headings are compared without accents. */
const RULES: Record<SheetKind, Rule[]> = {
  tasks: [
    NUMBER,
    ["helpers", 3, "phoi hop|ho tro|tham gia|cung lam|support|collaborators?|participants?|cc"],
    [
      "other",
      3,
      `${WHO} (giao|duyet|phe duyet|kiem tra|giam sat|theo doi|tao|lap|yeu cau|de xuat|danh gia|chi dao|lien he)|(?<!thuc hien )giam sat$|lanh dao|reviewer|approver|requester|(assigned|created|requested) by|^ma|^code|uu tien|priority|muc do|chi phi|kinh phi|ngan sach|du toan|so tien|budget|cost|so ngay|so gio|so luong|khoi luong|con lai|thoi luong|duration|days|hours|don vi tinh|dvt|trong so|dia diem|dia chi|dien thoai|sdt|chuc vu|cap nhat|updated|created|ngay tao|thuc te|actual|kpi`,
    ],
    ["start", 3, "bat dau|bd|start|tu ngay|^tu$|^from$|khoi cong"],
    ["start", 2, "ngay (giao|nhan|phan cong)( viec| nhiem vu)?$|assigned (on|date)|date assigned"],
    ["status", 3, "trang thai|tinh trang|hien trang|tinh hinh|status|state"],
    ["status", 2, "phan tram|t[iy] le|percent"],
    ["due", 4, "(?<!qua |dung |tre |gia )han|dead ?line|due|^dl$"],
    [
      "due",
      3,
      "ket thuc|den ngay|^den$|^to$|end|finish|eta|target date|(ngay|thoi gian|tg|thoi diem|moc|du kien|ke hoach)( du kien| phai| can| yeu cau)? (hoan thanh|hoan tat|ht|xong|kt|nop|ban giao|giao hang|tra)|hoan thanh (truoc|du kien)|xong truoc|khi nao|completion date",
    ],
    [
      "status",
      2,
      "tien do|progress|^(da |chua |dang )?(hoan thanh|xong|ht|done|complete|completed|huy)( chua)?$|^(da|chua|dang) (lam|thuc hien)$",
    ],
    ["due", 2, "thoi gian|thoi diem|^ngay|^tg|date|timeline|when|^time$|^lich"],
    ["status", 1, "ket qua|danh gia|result"],
    ["note", 3, "ghi chu|luu y|notes?|remarks?|comments?|vuong mac|kho khan"],
    ["assignee", 2, "^(don vi|bo phan|phong|phong ban|to|doi|nhom) (chu tri|thuc hien|phu trach)"],
    [
      "assignee",
      4,
      `${WHO} (chiu|thuc hien|th|phu trach|pt|lam|nhan|duoc giao|xu ly|dam nhan|dam nhiem|chu tri)|phu trach|chu tri|giao cho|dau moi|p ?i ?c|assignee|assigned|owner|responsible|in charge|^ai( |$)|^who$`,
    ],
    [
      "assignee",
      3,
      `^(ten )?${WHO}$|ho (va )?ten|trach nhiem|^(thuc hien|phan cong)( boi)?$|^(staff|employee|person|member|lead|full name)$`,
    ],
    ["project", 4, "^(ten |thuoc )?(du an|cong trinh|project|chuong trinh|chien dich|campaign)"],
    ["project", 2, "^(nhom|mang|linh vuc|danh muc|goi thau|su kien|category|workstream|epic)"],
    ["other", 3, "^loai|phan loai|type|phong ban|bo phan|^phong$|^don vi|department|^team$"],
    ["title", 2, "mo ta|chi tiet|dien giai|description|details?"],
    ["title", 5, "^(ten|noi dung|tieu de) (cong viec|viec|nhiem vu|cv|task|dau viec)|task name"],
    [
      "title",
      4,
      "cong viec|viec|nhiem vu|cong tac|tasks?|action|to ?do|title|summary|tieu de|activity|activities",
    ],
    ["title", 3, "noi dung|hang muc|hoat dong|dau muc|hanh dong|items?|work|subject|what"],
    ["project", 1, "khach hang|client|customer|hop dong|don hang"],
    ["title", 1, "yeu cau|ke hoach|muc tieu|van de|^ten$|^name$"],
  ],
  members: [
    NUMBER,
    [
      "other",
      3,
      "nguoi than|khan cap|emergency|bao lanh|nguoi (lien he|quan ly|gioi thieu|phu thuoc)|quan ly truc tiep|cap tren|line manager|reports to|^manager$|may le|(?<!mail )noi bo|ext|extension|fax|^ma|code|id|cccd|cmnd|can cuoc|tai khoan|stk|ngan hang|bhxh|mst|thue|ngay|nam sinh|date|birth|dob|gioi tinh|gender|dia chi(?! e ?mail| g?mail| thu dien)|(?<!mail )address|que quan|luong|salary|trinh do|dan toc|thuong goi|nickname|ten dang nhap|user ?name|hop dong",
    ],
    ["employment", 2, "trang thai|tinh trang|status|ghi chu|notes?"],
    ["email", 3, "e ?mail|g?mail|thu dien tu|hop thu|hom thu"],
    ["phone", 2, "co dinh|may ban|(dt|dien thoai) (ban|co quan|nha)|zalo|office phone|landline"],
    ["phone", 4, "di dong|dtdd|dd|mobile|cell|cellphone"],
    ["phone", 3, "dien thoai|s?dt|so may|phone|tel|telephone"],
    ["phone", 1, "lien he|lien lac|contact"],
    [
      "family",
      3,
      "^(ho|ho (va )?(ten |chu )?(dem|lot)|(ten|chu) (dem|lot))$|(last|family|middle) name|surname",
    ],
    ["given", 3, "^ten( goi)?$|(first|given) name"],
    ["name", 4, "ho (va )?ten|hoten|full ?name"],
    ["position", 4, "chuc vu|chuc danh|position|title|designation"],
    ["position", 3, "vi tri|vai tro|cong viec|nhiem vu|role|job|^cv$|nghe nghiep"],
    ["team", 4, "phong|bo phan|department|dept|^pb$|^bp$"],
    ["team", 3, "^(ten )?(to|doi|nhom|ban|khoa|xuong|phan xuong)( |$)|team"],
    ["team", 2, "don vi|khoi|chi nhanh|cua hang|co so|noi lam viec|division|unit|branch"],
    [
      "name",
      3,
      "^ten |name|^(nhan vien|nhan su|can bo|cb ?c?nv|nguoi lao dong|thanh vien|giao vien|employee|staff)$",
    ],
  ],
};

const compiled = new Map<string, RegExp>();

function fits(words: string, source: string): boolean {
  if (!compiled.has(source)) compiled.set(source, new RegExp(`\\b(?:${source})(?:\\b|(?<= ))`));
  return compiled.get(source)!.test(words);
}

const LONGEST_HEADING = 10;

export function readHeading(text: string, kind: SheetKind): Reading | undefined {
  if (text === "#") return { meaning: "number", strength: 3 };
  if (/@|\d{3}|\d[/.-]\d/.test(text.replace(/\(.*\)/, ""))) return undefined;
  if (kind === "tasks" && /^%|[^\d ] ?\(?%/.test(text)) return { meaning: "status", strength: 2 };
  // "Họ tên (theo CCCD)" is a name, and "Người thực hiện/phối hợp" an assignee.
  const spaced = text.replace(/(\p{Ll})(\p{Lu})/gu, "$1 $2");
  for (const part of [spaced.split(/[(/,]/)[0]!, spaced]) {
    const words = foldedWords(part);
    const rule = RULES[kind].find(([, , source]) => fits(words.join(" "), source));
    if (rule && words.length <= LONGEST_HEADING) return { meaning: rule[0], strength: rule[1] };
  }
}
