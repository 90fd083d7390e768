import { File, Paths } from "expo-file-system";
import { captureRef } from "react-native-view-shot";
import { native } from "../../../../apps/mobile/testing/expoModules";
import { files } from "./files";
import { sharePicture } from "./sharePicture";

jest.mock("react-native-view-shot", () => ({ captureRef: jest.fn() }));

const { getDocumentAsync } = native.ExpoDocumentPicker;
const { shareAsync } = native.ExpoSharing;
const lastShared = () => new File(shareAsync.mock.calls.at(-1)[0]);

test("a file is shared from the cache, replacing one of the same name", async () => {
  for (const content of ["an earlier and longer report", "Báo cáo"])
    await files.share({ name: "bao-cao.csv", mimeType: "text/csv", content });
  expect(lastShared().uri).toBe(new File(Paths.cache, "bao-cao.csv").uri);
  expect(await lastShared().text()).toBe("Báo cáo");
  expect(shareAsync.mock.calls[1][1].mimeType).toBe("text/csv");
});

test("a picture is shared as its bytes", async () => {
  captureRef.mockResolvedValue("iVBORw==");
  await sharePicture({}, "week");
  expect(lastShared().name).toBe("week.png");
  expect([...(await lastShared().bytes())]).toEqual([0x89, 0x50, 0x4e, 0x47]);
});

test("a picked file is read, and a cancelled pick gives nothing", async () => {
  const copy = new File(Paths.cache, "copy.vcf");
  copy.write("FN:Hà");
  getDocumentAsync.mockResolvedValueOnce({ assets: [{ name: "danh-ba.vcf", uri: copy.uri }] });
  const picked = await files.pick();
  expect([picked.name, picked.size, await picked.text()]).toEqual(["danh-ba.vcf", 6, "FN:Hà"]);

  getDocumentAsync.mockResolvedValueOnce({ canceled: true, assets: null });
  expect(await files.pick()).toBeUndefined();
});
