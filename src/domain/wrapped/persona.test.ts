import { getNextPersona, getPersona } from "./persona";

test.each([
  [0, 0, null],
  [0, 1, "ghost"],
  [4999, 10_000, "ghost"],
  [1, 2, "rebel"],
  [6499, 10_000, "rebel"],
  [13, 20, "strategist"],
  [7999, 10_000, "strategist"],
  [4, 5, "scholar"],
  [80, 87, "scholar"],
  [23, 25, "legend"],
])("%i/%i is %s", (attended, held, expected) => {
  expect(getPersona({ attended, held })).toBe(expected);
});

test("408/522 is 10 classes short of Scholar", () => {
  expect(getNextPersona({ attended: 408, held: 522 })).toEqual({
    persona: "scholar",
    periodCount: 10,
  });
});

test("a Legend has no next persona", () => {
  expect(getNextPersona({ attended: 23, held: 25 })).toBeNull();
});
