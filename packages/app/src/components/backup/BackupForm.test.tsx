import { BackupError } from "@nhip/shared/backup/errors";
import { decryptBackup, encryptBackup, readBackupFile } from "@nhip/shared/backup/file";
import { fireEvent, render, screen } from "@testing-library/react-native";
import { File } from "expo-file-system";
import { native } from "../../../../../apps/mobile/testing/expoModules";
import { backupCrypto } from "../../services/backupCrypto";
import { preferences$ } from "../../state/preferences";
import { ConfirmDialog } from "../shell/ConfirmDialog";
import { BackupForm } from "./BackupForm";

// A real 64 MB takes most of a minute here. The limit itself is tested beside `encryptBackup`.
jest.mock("@nhip/shared/backup/file", () => {
  const file = jest.requireActual("@nhip/shared/backup/file");
  return { ...file, encryptBackup: jest.fn(file.encryptBackup) };
});

const { shareAsync } = native.ExpoSharing;
const PASSWORD = "mật khẩu của tôi";
const PATIENT = { timeout: 30_000 };

function fillForm(records, onMade) {
  preferences$.language.set("en");
  render(
    <>
      <BackupForm store={() => ({ readAll: async () => records })} onMade={onMade} />
      <ConfirmDialog />
    </>,
  );
  for (const label of ["Backup password", "Type it again"])
    fireEvent.changeText(screen.getByLabelText(label), PASSWORD);
}

async function createAndAnswer(answer) {
  encryptBackup.mockRejectedValueOnce(new BackupError("tooLarge", "en", 64));
  fireEvent.press(screen.getByLabelText("Create backup"));
  await screen.findByText("With the photos of places, the file would be over 64 MB.", {}, PATIENT);
  fireEvent.press(screen.getByLabelText(answer));
}

test("a backup too large for its photos is made without them, and only if the user agrees", async () => {
  const records = {
    places: [{ id: "place", name: "Phở Thìn", photoUris: ["photo"] }],
    photos: [{ id: "photo", dataUri: "data:image/jpeg;base64," }],
  };
  fillForm(records);

  await createAndAnswer("Cancel");
  await screen.findByText("A backup file can be at most 64 MB.");
  expect(shareAsync).not.toHaveBeenCalled();

  await createAndAnswer("Leave photos out");
  fireEvent.press(await screen.findByLabelText("It is saved", {}, PATIENT));
  await screen.findByText(/nhip-backup-.* was made/);
  const file = readBackupFile(await new File(shareAsync.mock.calls[0][0]).text(), "en");
  const contents = await decryptBackup(file, PASSWORD, { crypto: backupCrypto, locale: "en" });
  expect(contents.records).toEqual({
    places: [{ ...records.places[0], photoUris: [] }],
    photos: [],
  });
});

test("closing the share sheet makes no backup", async () => {
  const onMade = jest.fn();
  fillForm({}, onMade);
  fireEvent.press(screen.getByLabelText("Create backup"));
  fireEvent.press(await screen.findByLabelText("Not yet", {}, PATIENT));
  await screen.findByText(/No backup was saved/);
  expect(onMade).not.toHaveBeenCalled();
});
