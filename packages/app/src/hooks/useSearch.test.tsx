import { createSearch } from "@nhip/shared/search";
import { renderHook, waitFor } from "@testing-library/react-native";
import { useSearch } from "./useSearch";

const WORDS = ["Dương", "Đường", "Ánh", "An", "Vy", "3M", "Hòa"];
const people = Array.from({ length: 600 }, (_, n) => ({ name: `${WORDS[n % 7]} ${n}` }));
const search = createSearch(({ name }) => [name]);

test("a search in parts gives what one search of the whole list gives, and follows edits", async () => {
  const { result, rerender } = renderHook(
    ({ list, query }) => useSearch({ status: "ready" }, list, search, query),
    { initialProps: { list: people, query: "" } },
  );
  expect(result.current.rows).toBe(people);
  for (const query of ["d", "đường", "duong 1", "nobody"]) {
    rerender({ list: people, query });
    await waitFor(() => expect(result.current).toMatchObject({ query, isWhole: true }));
    expect(result.current.rows).toEqual(search(people, query));
  }
  rerender({ list: [...people, { name: "Nobody" }], query: "nobody" });
  await waitFor(() => expect(result.current.rows).toEqual([{ name: "Nobody" }]));
});
