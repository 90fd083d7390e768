import axios from "axios";

test("a release build sends nothing to an http:// server, and says why", async () => {
  const adapter = jest.fn(async () => ({ status: 200, data: "{}" }));
  axios.defaults.adapter = adapter;
  globalThis.__DEV__ = false;
  const { accept, describeCode, serverHealth, signIn } = require("./entrance");
  const server = "http://nhip.test";
  const refusal = "http:// address is not encrypted";
  await expect(signIn(server, { login: "a@b.vn", password: "secret" })).rejects.toThrow(refusal);
  await expect(accept(server, { code: "code", password: "secret" })).rejects.toThrow(refusal);
  await expect(describeCode({ server, code: "code" })).rejects.toThrow(refusal);
  expect(adapter).not.toHaveBeenCalled();
  await serverHealth("https://nhip.test");
  expect(adapter).toHaveBeenCalledTimes(1);
});
