import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { setStringAsync } from "expo-clipboard";
import QRCode from "react-native-qrcode-svg";
import { preferences$ } from "../../state/preferences";
import { LinkCard } from "./LinkCard";

jest.mock("expo-clipboard", () => ({ setStringAsync: jest.fn(async () => true) }));

function show(url) {
  preferences$.language.set("en");
  render(<LinkCard link={{ url, expiresAt: "2027-01-13T02:00:00Z" }} message={url} />);
}

test("the QR code and the clipboard carry the whole link", async () => {
  const url = "https://nhip.example.com/accept?code=abc";
  show(url);
  await act(async () => fireEvent.press(screen.getByLabelText("Copy link")));
  expect(setStringAsync).toHaveBeenCalledWith(url);
  expect(screen.UNSAFE_getByType(QRCode).props.value).toBe(url);
  expect(screen.queryByText(/only on this computer/)).toBeNull();
});

test("a link that no other device could open says so", () => {
  show("http://127.0.0.1:4680/accept?code=abc");
  expect(screen.getByText(/only on this computer/)).toBeTruthy();
});
