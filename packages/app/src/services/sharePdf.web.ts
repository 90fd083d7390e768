import { printPage } from "./printPage";

/** A browser makes a PDF through its print dialog, which also names the file. */
export function sharePdf(html: string, _name: string): Promise<void> {
  return printPage(html);
}
