import * as v from "valibot";
import { IdSchema } from "../fieldSchemas";

/** A past semester. `packed` is its data in the backup's packed form, unpacked only when opened. */
export const ArchivedSemesterSchema = v.object({ id: IdSchema, packed: v.string() });

export type ArchivedSemester = v.InferOutput<typeof ArchivedSemesterSchema>;
