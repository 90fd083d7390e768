import { Share } from "react-native";
import { shareText } from "./shareText";

test("text goes to the system's share sheet", async () => {
  const share = jest.spyOn(Share, "share").mockResolvedValue({ action: Share.dismissedAction });
  await shareText("Tiến độ: 67%");
  expect(share).toHaveBeenCalledWith({ message: "Tiến độ: 67%" });
});
