import { File, Paths } from "expo-file-system";
import { printAsync, printToFileAsync } from "expo-print";
import { native } from "../../../../apps/mobile/testing/expoModules";
import { printPage } from "./printPage";
import { sharePdf } from "./sharePdf";

jest.mock("expo-print", () => ({ printAsync: jest.fn(), printToFileAsync: jest.fn() }));

test("a PDF is shared under the report's name, and no second copy stays", async () => {
  const printed = new File(Paths.cache, "4f1c.pdf");
  printed.write("%PDF-1.4");
  printToFileAsync.mockResolvedValue({ uri: printed.uri });
  await sharePdf("<p>Báo cáo</p>", "bao-cao");
  const shared = new File(native.ExpoSharing.shareAsync.mock.calls[0][0]);
  expect([shared.name, await shared.text(), printed.exists]).toEqual([
    "bao-cao.pdf",
    "%PDF-1.4",
    false,
  ]);
});

test("closing the print dialog is no error, and a failure is", async () => {
  printAsync.mockRejectedValueOnce({ code: "ERR_PRINT_INCOMPLETE" });
  await expect(printPage("<p></p>")).resolves.toBeUndefined();
  printAsync.mockRejectedValueOnce(new Error("No printer"));
  await expect(printPage("<p></p>")).rejects.toThrow("No printer");
});
