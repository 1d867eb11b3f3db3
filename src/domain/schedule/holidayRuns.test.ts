import { groupHolidayRuns } from "./holidayRuns";

test("only consecutive days of one name form a run", () => {
  const holidays = [
    { date: "2027-02-01", name: "Fest" },
    { date: "2027-01-31", name: "Fest" },
    { date: "2027-02-02", name: "Strike" },
    { date: "2027-02-04", name: "Strike" },
  ];
  expect(groupHolidayRuns(holidays)).toEqual([
    { name: "Fest", startDate: "2027-01-31", endDate: "2027-02-01" },
    { name: "Strike", startDate: "2027-02-02", endDate: "2027-02-02" },
    { name: "Strike", startDate: "2027-02-04", endDate: "2027-02-04" },
  ]);
});
