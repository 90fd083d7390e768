import { webcrypto } from "node:crypto";
import { createAsyncStorage } from "@react-native-async-storage/async-storage";
import { fireEvent, render, screen, waitFor } from "@testing-library/react-native";
import axios from "axios";
import * as SecureStore from "expo-secure-store";
import { unlockPersonalStore } from "../../state/rescue";
import { session$ } from "../../state/session";
import { SignIn } from "./SignIn";

jest.mock("expo-router", () => ({
  useLocalSearchParams: () => ({ server: "nhip.test" }),
  router: {},
}));

const user = { id: webcrypto.randomUUID(), name: "Lan", email: null, phone: "+84912345678" };
const me = { user, memberships: [], companies: [], formerMembers: [], now: new Date() };

test("a phone signs in to the server of its link, and keeps the token in the keychain alone", async () => {
  const urls = [];
  axios.defaults.adapter = async (config) => {
    urls.push(axios.getUri(config));
    return {
      status: 200,
      data: JSON.stringify(config.url === "/me" ? me : { token: "the-token" }),
    };
  };
  render(<SignIn />);
  expect(screen.getByLabelText("Server address")).toHaveDisplayValue("nhip.test");
  fireEvent.changeText(screen.getByLabelText("Email or phone"), "0912 345 678");
  fireEvent.changeText(screen.getByLabelText("Password"), "the-password");
  fireEvent.press(screen.getByRole("button", { name: "Sign in" }));
  await waitFor(() => expect(session$.status.peek()).toBe("signedIn"), { timeout: 30_000 });

  expect(urls).toEqual(["https://nhip.test/api/auth/sign-in", "https://nhip.test/api/me"]);
  expect(SecureStore.deleteItemAsync).toHaveBeenCalledTimes(1);
  expect(SecureStore.setItemAsync).toHaveBeenCalledWith(
    "nhip.credential",
    expect.stringContaining("the-token"),
    { keychainAccessible: "this device only" },
  );
  const database = createAsyncStorage("nhip");
  const stored = JSON.stringify(await database.getMany(await database.getAllKeys()));
  expect(stored).toContain(user.id);
  expect(stored).not.toMatch(/the-token|the-password/);

  expect((await unlockPersonalStore("0912345678", "the-password")).userId).toBe(user.id);
  await expect(unlockPersonalStore("0912345678", "another")).rejects.toThrow("last used");
});
