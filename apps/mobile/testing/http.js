import { request } from "node:http";
import { text } from "node:stream/consumers";
import axios from "axios";

/** Jest's React Native has no network. */
export async function overHttp(config) {
  const response = await new Promise((resolve, reject) => {
    const options = { method: config.method, headers: config.headers.toJSON(), agent: false };
    request(axios.getUri(config), options, resolve).on("error", reject).end(config.data);
  });
  return { status: response.statusCode, data: await text(response) };
}
