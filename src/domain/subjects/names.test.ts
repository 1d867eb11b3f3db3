import { buildSubject } from "../../../test/builders";
import { findSubjectByName, getShortName, getShortNames } from "./names";

test.each([
  "álgebra lineal",
  "  Álgebra   Lineal ",
  "A\u0301lgebra Lineal",
  "Álgebra\u00A0Lineal\u200B",
])("%j is the same name as Álgebra Lineal", (name) => {
  expect(findSubjectByName([{ name: "Álgebra Lineal" }], name)).toEqual({ name: "Álgebra Lineal" });
});

test.each([
  ["Theory of Computation", "TC"],
  ["Economics", "Econ"],
  ["PHY0713124", "PHY124"],
  ["线性代数与解析几何", "线性代数"],
  ["🎨", "🎨"],
])("the short form of %s is %s", (name, expected) => {
  expect(getShortName({ name, code: "" })).toBe(expected);
});

test("a course and its lab with one code get distinct short names", () => {
  const subjects = [
    buildSubject({ id: "1", name: "Physics", code: "PH101" }),
    buildSubject({ id: "2", name: "Physics Lab", code: "PH101" }),
  ];
  expect([...getShortNames(subjects).values()]).toEqual(["PH101", "PH101 Lab"]);
});
