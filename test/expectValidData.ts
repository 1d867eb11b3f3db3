import * as v from "valibot";
import { AppDataSchema } from "../src/domain/schema";
import { findMissingSubjectIds } from "../src/domain/subjects/lookup";

/** Asserts that the next launch would load `data` without a notice. */
export function expectValidData(data) {
  expect(v.safeParse(AppDataSchema, data).issues).toBeUndefined();
  expect(findMissingSubjectIds(data)).toEqual([]);
}
