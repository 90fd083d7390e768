/** People type "51A-123.45" as "51A12345" or "12345" too. */
export function plateSpellings(plate = ""): string[] {
  return [plate, plate.replace(/\W/g, ""), plate.replace(".", "")];
}

/** A stored "+84 903.123.456" is looked up as "0903123456" too. */
export function phoneSpellings(phone: string | null): string[] {
  return phone ? [phone, phone.replace(/^\(?\+84\D*0?/, "0").replace(/\D/g, "")] : [];
}

/** A login as its owner writes it: Vietnamese mobile numbers are stored as "+84912345678". */
export function loginText(login: string): string {
  return login.replace(/^\+84(\d{3})(\d{3})(\d{3})$/, "0$1\u00a0$2\u00a0$3");
}
