import type { FastifySchemaCompiler, FastifySerializerCompiler } from "fastify";
import { validatorCompiler } from "fastify-type-provider-zod";
import * as z from "zod";

export const compileValidator: FastifySchemaCompiler<z.ZodType> = (definition) =>
  validatorCompiler({ ...definition, schema: z.compile(definition.schema) });

/** Parsing drops undeclared fields, as encoding would, and only parsing runs compiled. */
export const compileSerializer: FastifySerializerCompiler<z.ZodType> = ({ schema }) => {
  const compiledSchema = z.compile(schema);
  return (response) => JSON.stringify(compiledSchema.parse(response));
};
