import { File } from "expo-file-system";
import { printToFileAsync } from "expo-print";
import { files } from "./files";

/** In points. The margins are for iOS; Android takes them from the page's own style. */
const A4 = { width: 595, height: 842, margins: { top: 40, right: 40, bottom: 40, left: 40 } };

export async function sharePdf(html: string, name: string): Promise<void> {
  const printed = new File((await printToFileAsync({ html, ...A4 })).uri);
  const content = await printed.bytes();
  printed.delete();
  await files.share({ name: `${name}.pdf`, mimeType: "application/pdf", content });
}
