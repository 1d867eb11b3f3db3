import { NameSchema, SubjectCodeSchema } from "../fieldSchemas";
import { createSlotDraft, listOpenSlots, type SlotChanges } from "../schedule/slotDrafts";
import type { AppData, Subject } from "../schema";
import { findSubjectByName } from "../subjects/names";
import { getNextColor, type SubjectFields } from "../subjects/subjectEdits";
import type { DateTime } from "../times";
import { createBaselineInput, parseBaselineInput, type BaselineInput } from "./baseline";
import { parseTarget } from "./numbers";
import { acceptValue, rejectInput, type ParseResult } from "./parseResult";
import { parseText } from "./text";

/** The state of the subject editor. */
export interface SubjectInput extends SlotChanges {
  name: string;
  code: string;
  color: string;
  /** Empty for the default target. */
  target: string;
  baseline: BaselineInput;
}

export interface ParsedSubjectInput {
  /** Null while any field is invalid. */
  fields: SubjectFields | null;
  errors: Partial<Record<"name" | "code" | "target", string>>;
}

export function createSubjectInput(
  data: AppData,
  subject: Subject | undefined,
  now: DateTime,
): SubjectInput {
  return {
    name: subject?.name ?? "",
    code: subject?.code ?? "",
    color: subject?.color ?? getNextColor(data.subjects),
    target: subject?.target?.toString() ?? "",
    baseline: createBaselineInput(data, subject, now),
    drafts: listOpenSlots(data, subject?.id).map(createSlotDraft),
    deletedSlots: [],
    studentBatch: data.semester.batch,
  };
}

function parseSubjectName(text: string, otherSubjects: readonly Subject[]): ParseResult<string> {
  const duplicate = findSubjectByName(otherSubjects, text);
  return duplicate
    ? rejectInput(`You already have ${duplicate.name}.`)
    : parseText(NameSchema, text);
}

/** For a name that is taken, the same name with " Lab", provided that one is valid. */
export function suggestLabName(
  text: string,
  otherSubjects: readonly Subject[],
): string | undefined {
  const duplicate = findSubjectByName(otherSubjects, text);
  return duplicate && parseSubjectName(`${duplicate.name} Lab`, otherSubjects).value;
}

export function parseSubjectInput(
  input: SubjectInput,
  otherSubjects: readonly Subject[],
): ParsedSubjectInput {
  const name = parseSubjectName(input.name, otherSubjects);
  const code = parseText(SubjectCodeSchema, input.code);
  const target = input.target.trim() === "" ? acceptValue(null) : parseTarget(input.target);
  const baseline = parseBaselineInput(input.baseline);

  const errors = { name: name.error, code: code.error, target: target.error };
  if (!name.isValid || !code.isValid || !target.isValid || !baseline) {
    return { fields: null, errors };
  }
  const fields = {
    name: name.value,
    code: code.value,
    color: input.color,
    target: target.value,
    ...baseline,
  };
  return { fields, errors };
}
