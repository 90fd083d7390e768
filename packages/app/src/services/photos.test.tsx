import { ImageManipulator } from "expo-image-manipulator";
import { launchImageLibraryAsync } from "expo-image-picker";
import { pickPhotos, pickSquarePhoto } from "./photos";

jest.mock("expo-image-picker", () => ({ launchImageLibraryAsync: jest.fn() }));
jest.mock("expo-image-manipulator", () => ({
  SaveFormat: { JPEG: "jpeg" },
  ImageManipulator: { manipulate: jest.fn() },
}));

function choose(width, height) {
  const image = { width, height, release() {}, saveAsync: async () => ({ base64: "AAAA" }) };
  const context = {
    crop: jest.fn(() => context),
    resize: jest.fn(() => context),
    renderAsync: async () => image,
    release() {},
  };
  ImageManipulator.manipulate.mockReturnValue(context);
  launchImageLibraryAsync.mockResolvedValue({ assets: [{ uri: "file:///picked.heic" }] });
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
