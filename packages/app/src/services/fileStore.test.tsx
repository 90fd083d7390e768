import { File, Paths } from "expo-file-system";
import { native } from "../../../../apps/mobile/testing/expoModules";
import { fileStoreOf } from "./fileStore";
import { openFile } from "./openFile";

const transfer = {
  url: "https://nhip.test/api/file",
  headers: { Authorization: "Bearer t" },
  onProgress() {},
};

function picked(content) {
  const file = new File(Paths.cache, "picked");
  file.write(content);
  return file;
}

function answerWith(body) {
  jest.spyOn(File, "downloadFileAsync").mockImplementationOnce(async (_url, target) => {
    target.write(body);
    return target;
  });
}

test("a file outlasts the picker's copy, is its user's alone, and becomes cache once sent", async () => {
  const files = fileStoreOf("lan");
  const original = picked("Biên bản");
  await files.keep("one", original.uri);
  original.delete();
  expect(await files.uriOf("one")).toContain(Paths.document.uri);
  expect(await fileStoreOf("minh").uriOf("one")).toBeUndefined();

  const upload = jest.spyOn(File.prototype, "upload");
  expect(await files.upload("one", transfer)).toEqual({ status: 200, body: "" });
  expect(upload).toHaveBeenCalledWith(
    transfer.url,
    expect.objectContaining({ headers: transfer.headers }),
  );

  await files.markSent("one");
  expect(await files.uriOf("one")).toContain(Paths.cache.uri);
  expect(await new File(await files.uriOf("one")).text()).toBe("Biên bản");
  await files.remove("one");
  expect(await files.keys()).toEqual([]);
});

test("a download that breaks off leaves no file under its name", async () => {
  const files = fileStoreOf("hung");
  jest.spyOn(File, "downloadFileAsync").mockImplementationOnce(async (_url, target) => {
    target.write("Half");
    throw new Error("The connection was lost");
  });
  await expect(files.download("two", transfer)).rejects.toThrow("lost");
  expect(await files.uriOf("two")).toBeUndefined();
  answerWith("Whole");
  await files.download("two", transfer, 5);
  expect(await files.keys()).toEqual(["two"]);
});

test("a portal's page is stored neither as a file nor as its thumbnail", async () => {
  const files = fileStoreOf("mai");
  for (const size of [5000, undefined]) {
    answerWith("<html>Sign in to the Wi-Fi</html>");
    await expect(files.download("three", transfer, size)).rejects.toThrow("Not the server's");
  }
  expect(await files.keys()).toEqual([]);
  answerWith("RIFF....WEBPVP8 ");
  await files.download("three.small", transfer);
  expect(await files.keys()).toEqual(["three.small"]);
});

test("a file is shared under its own name, which cannot lead out of the cache", async () => {
  await openFile({ uri: picked("x").uri, name: "../plan 2.pdf", type: "application/pdf" });
  const shared = new File(native.ExpoSharing.shareAsync.mock.calls.at(-1)[0]);
  expect(shared.uri).toBe(new File(Paths.cache, "_._plan 2.pdf").uri);
});
