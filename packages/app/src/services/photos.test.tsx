import { ImageManipulator } from "expo-image-manipulator";
import { Image } from "react-native";
import { native } from "../../../../apps/mobile/testing/expoModules";
import { pickPhotos, pickSquarePhoto } from "./photos";
import { showError } from "./toast";

jest.mock("expo-image-manipulator", () => ({
  SaveFormat: { JPEG: "jpeg", WEBP: "webp" },
  ImageManipulator: { manipulate: jest.fn() },
}));

jest.mock("expo-file-system", () => ({
  File: class {
    bytes = async () => new Uint8Array(3);
  },
}));
jest.mock("./toast", () => ({ ...jest.requireActual("./toast"), showError: jest.fn() }));

const { launchImageLibraryAsync } = native.ExponentImagePicker;

function choose(width, height, assets = [{ uri: "file:///picked.heic" }]) {
  jest.spyOn(Image, "getSize").mockImplementation(async (uri) => {
    if (uri.includes("broken")) throw new Error("Not a picture");
    return uri.includes("vast") ? { width: 20_000, height: 20_000 } : { width, height };
  });
  const image = { width, height, release() {}, saveAsync: async () => ({ uri: "file:///saved" }) };
  const context = {
    crop: jest.fn(() => context),
    resize: jest.fn(() => context),
    renderAsync: async () => image,
    release() {},
  };
  ImageManipulator.manipulate.mockReturnValue(context);
  launchImageLibraryAsync.mockResolvedValue({ assets });
  return context;
}

test("an avatar is framed in the system's editor, and squared even if that returns an oblong", async () => {
  const { crop, resize } = choose(1000, 901);
  expect(await pickSquarePhoto()).toBe("data:image/jpeg;base64,AAAA");
  expect(launchImageLibraryAsync).toHaveBeenLastCalledWith(
    expect.objectContaining({ allowsEditing: true, aspect: [1, 1] }),
  );
  expect(crop).toHaveBeenCalledWith({ originX: 49, originY: 0, width: 901, height: 901 });
  expect(resize).toHaveBeenCalledWith({ width: 256, height: 256 });
});

test.each([
  [3024, 4032, { width: 900, height: 1200 }],
  [640, 480, { width: 640, height: 480 }],
])("a photo of %i by %i is reduced, never enlarged", async (width, height, size) => {
  const { resize } = choose(width, height);
  await pickPhotos(6);
  expect(resize).toHaveBeenCalledWith(size);
});

test("cancelling gives no photo", async () => {
  launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });
  expect(await pickSquarePhoto()).toBeUndefined();
});

test("a picture that may have clear parts is not made a JPEG", async () => {
  choose(640, 480, [{ uri: "file:///logo.png", mimeType: "image/png" }]);
  expect(await pickPhotos(6)).toEqual(["data:image/webp;base64,AAAA"]);
});

test("a vast or unreadable file is named and never decoded, and the rest are kept", async () => {
  choose(
    640,
    480,
    ["vast.png", "good.jpg", "broken.jpg"].map((name) => ({ uri: `file:///${name}` })),
  );
  ImageManipulator.manipulate.mockClear();
  expect(await pickPhotos(6)).toHaveLength(1);
  expect(ImageManipulator.manipulate.mock.calls).toEqual([["file:///good.jpg"]]);
  expect(showError).toHaveBeenLastCalledWith(
    expect.stringMatching(/^vast.png: .*20000 × 20000.*\nbroken.jpg: /),
  );
});
