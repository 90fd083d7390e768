import { readFileSync } from "node:fs";
import { expect, test } from "vitest";
import { checkContents, withoutPhotos } from "./contents";
import { decryptBackup, encryptBackup, MAX_FILE_BYTES, readBackupFile } from "./file";

const PASSWORD = "mật khẩu của tôi";
const fixture = (name) => readFileSync(new URL(`fixtures/${name}.json`, import.meta.url), "utf8");
const released = fixture("version-1");
const contents = JSON.parse(fixture("version-1-contents"));

const options = {
  locale: "en",
  now: new Date("2027-01-06T03:00:00Z"),
  crypto: {
    subtle: () => crypto.subtle,
    randomBytes: (count) => crypto.getRandomValues(new Uint8Array(count)),
    toBase64: (bytes) => Buffer.from(bytes).toString("base64"),
    fromBase64: (text) => Buffer.from(text, "base64"),
  },
};

async function open(text, password = PASSWORD) {
  return checkContents(await decryptBackup(readBackupFile(text, "en"), password, options), "en");
}

function changed(change) {
  const file = JSON.parse(released);
  return JSON.stringify({ ...file, ...change(file) });
}

test("a version 1 file opens whole", async () => {
  expect(await open(released)).toMatchObject(contents);
});

test("a new backup gives back what went in, under a new salt and IV each time", async () => {
  const whole = await checkContents(contents, "en");
  const [one, other] = await Promise.all([1, 2].map(() => encryptBackup(whole, PASSWORD, options)));
  expect(await open(one)).toEqual(whole);
  expect(one).not.toContain("Đỗ");
  for (const part of ["salt", "iv"])
    expect(JSON.parse(one)[part]).not.toBe(JSON.parse(other)[part]);
});

test("the same password typed in NFC and in NFD opens the file", async () => {
  const text = await encryptBackup(contents, PASSWORD.normalize("NFD"), options);
  for (const form of ["NFC", "NFD"])
    expect(await open(text, PASSWORD.normalize(form))).toMatchObject(contents);
});

test("the code in the manual decrypts a backup with plain WebCrypto", async () => {
  const manual = readFileSync(new URL("../../../../docs/backup.md", import.meta.url), "utf8");
  const decrypt = new Function(`${/```js\n(.*?)```/s.exec(manual)[1]}; return decrypt;`)();
  const file = JSON.parse(await encryptBackup(contents, PASSWORD, options));
  expect(await decrypt(file, PASSWORD)).toEqual(contents);
});

test("a file that an editor saved again still opens", async () => {
  expect(await open(`\ufeff${released.replaceAll("\n", "\r\n")}`)).toMatchObject(contents);
});

test("a wrong password cannot decrypt", async () => {
  await expect(open(released, "mat khau cua toi")).rejects.toThrow(/^Cannot decrypt/);
});

test.each([
  ["a changed date", changed(() => ({ createdAt: "2027-01-07T03:00:00.000Z" })), /^Cannot decrypt/],
  [
    "changed data",
    changed(({ ciphertext }) => ({ ciphertext: `AAAA${ciphertext.slice(4)}` })),
    /^Cannot decrypt/,
  ],
  ["too few rounds", changed(({ kdf }) => ({ kdf: { ...kdf, iterations: 1 } })), /damaged/],
  ["endless rounds", changed(({ kdf }) => ({ kdf: { ...kdf, iterations: 2e9 } })), /damaged/],
  ["half a file", released.slice(0, released.length / 2), /cut short/],
  ["a newer version", changed(() => ({ version: 2, kdf: "other" })), /newer Nhịp \(version 2\)/],
  ["an empty file", "", /not a Nhịp backup/],
  ["a contact card", "BEGIN:VCARD", /not a Nhịp backup/],
  ["other JSON", '{"version":1}', /not a Nhịp backup/],
])("%s is refused with its cause", async (_, text, message) => {
  await expect(open(text)).rejects.toThrow(message);
});

const [entry] = contents.records.transactions;

test.each([
  [{ transactions: [{ ...entry, amountMinor: -1 }] }, "(Income/expense 1, amountMinor)"],
  [{ transactions: [entry, entry] }, "(Income/expense 2, id)"],
  [{ photos: [{ id: entry.id, uri: "https://example.com/a.jpg" }] }, "(Place photos 1, uri)"],
  [{ recipes: [] }, "newer Nhịp (recipes)"],
])("records that cannot be restored are named: case %#", async (records, message) => {
  await expect(checkContents({ settings: {}, records }, "en")).rejects.toThrow(message);
});

test("no backup is made that would be too large to restore", async () => {
  const huge = "x".repeat(MAX_FILE_BYTES * 0.75);
  await expect(encryptBackup(huge, PASSWORD, options)).rejects.toThrow("at most 64 MB");
});

test("leaving photos out keeps every other record, and no place names a photo", async () => {
  const { records } = await checkContents(withoutPhotos(contents), "en");
  expect(records.photos).toEqual([]);
  expect(records.places).toMatchObject([{ name: "Cơm niêu Sân Gạch", photoUris: [] }]);
  expect(Object.values(records).flat()).toHaveLength(
    Object.values(contents.records).flat().length - 1,
  );
});
