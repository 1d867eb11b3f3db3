import { buildData, buildNow, buildSubject } from "../../test/builders";
import { formatReport } from "./reportText";

test("the report lists the date, the overall figure and each subject, worst first", () => {
  const subjects = [
    buildSubject({ baseAttended: 31, baseHeld: 41 }),
    buildSubject({ id: "art", name: "Art & <Design>", baseAttended: 30, baseHeld: 40, target: 80 }),
  ];
  expect(formatReport(buildData({ subjects }), buildNow("2027-03-10"))).toBe(
    `Attendance report: Asha
Wednesday 10 March 2027
Semester 4 Jan 2027 – 30 Apr 2027

Overall 61/81 · 75.3% (target 75%)

Art & <Design> (target 80%)
30/40 · 75.0% · Attend 10 to recover

Operating Systems
31/41 · 75.6% · Can miss 0

Tracked with Leeway`,
  );
});

test("a finished semester's report gives the result instead of advice", () => {
  const data = buildData({ subjects: [buildSubject({ baseAttended: 20, baseHeld: 30 })] });
  expect(formatReport(data, buildNow("2027-06-10"))).toContain(
    "20/30 · 66.7% · Finished below target",
  );
});
