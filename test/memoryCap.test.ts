import { execFileSync } from "node:child_process";
import { encodeBackup } from "../src/domain/codes/backupCode";
import { buildData, buildSlot } from "./builders";
import { frameJson, readPayload } from "./codes";

const HEAP_LIMIT_MEGABYTES = 96;
const DECODE_SCRIPT = `
  const { decodeBackup } = require("./src/domain/codes/backupCode.ts");
  process.stdout.write(decodeBackup(require("node:fs").readFileSync(0, "utf8")).cause);
`;

function buildCodeWithTooManySessions() {
  const slots = Array.from({ length: 600 }, (_, index) => buildSlot({ id: String(index) }));
  const [profile, [semester]] = readPayload(encodeBackup(buildData({ slots })).text);
  const sessionsSection = [slots.map(() => "P".repeat(80)), []];
  return frameJson(
    "ATB1",
    JSON.stringify([profile, [[...semester.slice(0, -1), sessionsSection]]]),
  );
}

test.each([
  ["5 million pasted characters", () => "A".repeat(5_000_000)],
  ["a body that inflates to 200 MB", () => frameJson("ATB1", " ".repeat(200_000_000))],
  ["48,000 sessions", buildCodeWithTooManySessions],
])("a code with %s is refused within a small heap", (_, buildInput) => {
  const nodeArguments = [
    `--max-old-space-size=${HEAP_LIMIT_MEGABYTES}`,
    "--require",
    "tsx/cjs",
    "--eval",
    DECODE_SCRIPT,
  ];
  expect(
    execFileSync(process.execPath, nodeArguments, { input: buildInput(), encoding: "utf8" }),
  ).toBe("tooLarge");
});
