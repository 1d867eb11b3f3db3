import { buildData, buildSlot } from "../../../test/builders";
import { getPresetRange } from "./presets";

test.each([
  ["tomorrow", 1, "2027-01-07", "2027-01-07"],
  ["thisFriday", 1, "2027-01-08", "2027-01-08"],
  ["nextWeek", 1, "2027-01-11", "2027-01-15"],
  ["nextWeek", 6, "2027-01-11", "2027-01-16"],
  ["nextWeek", 7, "2027-01-10", "2027-01-14"],
])(
  "on Wednesday 6 January, %s with a class on weekday %i is %s to %s",
  (preset, weekday, startDate, endDate) => {
    expect(
      getPresetRange(preset, buildData({ slots: [buildSlot({ weekday })] }), "2027-01-06"),
    ).toEqual({ startDate, endDate });
  },
);
