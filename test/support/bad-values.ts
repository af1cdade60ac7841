import type { Route } from "@kithline/domain/api/route";
import { createId } from "@kithline/domain/ids";
import * as z from "zod";

type JsonSchema = z.core.JSONSchema.JSONSchema;

const BAD_URL_VALUES = ["a\0b", "not-an-id", "x".repeat(5_000), "0000-00-00T00:00:00Z", -1, 1e21];
const BAD_BODY_VALUES = [...BAD_URL_VALUES, "a\ud800b", null, ["\0"], {}];
// A nested value of the wrong type fails like a top-level one, so these are the ones that can pass.
const BAD_NESTED_VALUES = ["a\0b", "a.co/\ud800", null];

function getTypedSchema(schema: JsonSchema): JsonSchema {
  return schema.anyOf ? getTypedSchema(schema.anyOf[0]) : schema;
}

/** Values of the right type that a column, a date library or a look-up may not take. */
function listEdgeValues({ type, format }: JsonSchema): unknown[] {
  if (type === "integer" || type === "number") return [0, 0.5, 2 ** 31, Number.MAX_SAFE_INTEGER];
  if (format === "date-time")
    return ["1900-01-01T00:00:00+23:59", "2199-12-31T23:59:59.9999-23:59"];
  if (format === "uuid") return [createId()];
  return type === "string" ? ["", "%_\\"] : [];
}

/** Builds a value that is likely valid, for a nested object that the valid input leaves out. */
function buildSampleValue(anySchema: JsonSchema): unknown {
  const { type, format, enum: options, properties = {}, required = [] } = getTypedSchema(anySchema);
  if (options) return options[0];
  if (format === "uuid") return createId();
  if (format === "date-time") return new Date().toISOString();
  if (type !== "object") return { string: "a.example", array: [], boolean: true }[type] ?? 1;
  return Object.fromEntries(required.map((name) => [name, buildSampleValue(properties[name])]));
}

/** Lists copies of `value` that each have one field or array item replaced, at any depth. */
function listMutations(schema: JsonSchema, value, badValues: unknown[]): unknown[] {
  function listReplacements(anySchema: JsonSchema, child: unknown) {
    const childSchema = getTypedSchema(anySchema);
    return [
      ...badValues,
      ...listEdgeValues(childSchema),
      ...listMutations(childSchema, child ?? buildSampleValue(childSchema), BAD_NESTED_VALUES),
    ];
  }

  if (schema.items) {
    const item = value[0] ?? buildSampleValue(schema.items);
    return [[], [item, item], ...listReplacements(schema.items, item).map((badItem) => [badItem])];
  }
  return Object.entries(schema.properties ?? {}).flatMap(([name, fieldSchema]) =>
    listReplacements(fieldSchema, value[name]).map((badValue) => ({ ...value, [name]: badValue })),
  );
}

/**
 * Keeps the inputs that `body` accepts, and the first that it rejects. The other rejected ones
 * would never reach the handler, and parsing them here shows that the schema does not throw.
 */
function omitRepeatedRejections(body: Route["body"], inputs: unknown[]) {
  const rejectedInputs = inputs.filter((input) => !body?.safeParse(input).success);
  return inputs.filter((input) => !rejectedInputs.includes(input, 1));
}

/** Walks the route's schemas, and lists copies of `validInput` that each have one bad value. */
export function listBadInputs({ params, query, body }: Route, validInput: object) {
  const listForPart = (schema: Route["body"], badValues: unknown[]) =>
    schema
      ? listMutations(
          z.toJSONSchema(schema, { io: "input", unrepresentable: "any" }),
          validInput,
          badValues,
        )
      : [];
  return [
    ...listForPart(params, BAD_URL_VALUES),
    ...listForPart(query, BAD_URL_VALUES),
    ...omitRepeatedRejections(body, listForPart(body, BAD_BODY_VALUES)),
  ] as object[];
}
