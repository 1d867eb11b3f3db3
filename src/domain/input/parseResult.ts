import * as v from "valibot";

/** `error` is the message that the student sees beside the field. */
export type ParseResult<Value> =
  | { isValid: true; value: Value; error?: undefined }
  | { isValid: false; value?: undefined; error: string };

export function acceptValue<Value>(value: Value): ParseResult<Value> {
  return { isValid: true, value };
}

export function rejectInput(error: string): ParseResult<never> {
  return { isValid: false, error };
}

export function validateValue<Value>(
  schema: v.GenericSchema<Value>,
  value: Value,
): ParseResult<Value> {
  const result = v.safeParse(schema, value);
  return result.success ? acceptValue(result.output) : rejectInput(result.issues[0].message);
}
