import { ExpoSpeechRecognitionModule as recognizer } from "expo-speech-recognition";
import { listen } from "./speech";

async function start() {
  const heard = { onTranscript: jest.fn(), onEnd: jest.fn() };
  await listen({ locale: "vi", ...heard });
  return heard;
}

const WORDS = ["result", { results: [{ transcript: " luật sư" }] }];
const NO_SPEECH = ["error", { error: "no-speech" }];
const END = ["end"];

test.each([
  ["words", [WORDS, END], undefined],
  ["words, and then a report of silence", [WORDS, NO_SPEECH, END], undefined],
  ["silence", [NO_SPEECH, END], "silence"],
  ["no match, which has no error", [["nomatch"], END], "silence"],
  ["a lost connection", [WORDS, ["error", { error: "network" }], END], "network"],
  ["a refusal that no end follows", [["error", { error: "not-allowed" }]], "denied"],
  ["a refusal that an end follows", [["error", { error: "not-allowed" }], END], "denied"],
])("dictation ends once after %s", async (_, events, problem) => {
  const { onEnd } = await start();
  for (const event of events) recognizer.emit(...event);
  expect(onEnd.mock.calls).toEqual([[problem]]);
});

test("a second microphone ends the first, and gets the words", async () => {
  const first = await start();
  const second = await start();
  recognizer.emit(...WORDS);
  expect(first.onEnd.mock.calls).toEqual([[undefined]]);
  expect(first.onTranscript).not.toHaveBeenCalled();
  expect(second.onEnd).not.toHaveBeenCalled();
  expect(second.onTranscript).toHaveBeenCalledWith("luật sư");
});
