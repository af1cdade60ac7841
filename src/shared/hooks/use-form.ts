import { type FormikErrors, getIn, setIn, useFormik } from "formik";
import { useState } from "react";
import type * as z from "zod";
import { getErrorMessage } from "shared/api/api-errors";

interface FormOptions<Values, Output> {
  initialValues: Values;
  /** Usually a route's body schema, so that the form and the server apply the same rules. */
  schema: z.ZodType<Output>;
  onSubmit: (output: Output, values: Values) => Promise<unknown>;
}

interface TextFieldBinding {
  value: string;
  error: string | undefined;
  onChangeText: (text: string) => void;
}

export interface Form<Values> {
  values: Values;
  setValue: <Name extends keyof Values & string>(name: Name, value: Values[Name]) => void;
  /** `path` is a field name or a dotted path, such as `socialLinks.0.url`. */
  getTextFieldProps: (path: string) => TextFieldBinding;
  getError: (path: string) => string | undefined;
  submit: () => void;
  isSubmitting: boolean;
  /** The message of the error that `onSubmit` threw. */
  submitError: string | undefined;
  /** For the footer of a long form, where the invalid field can be scrolled out of view. */
  fieldErrorSummary: string | undefined;
  hasUnsavedChanges: boolean;
}

/** Errors appear after the first submit, so that nothing shifts under a finger on its way there. */
export function useForm<Values extends object, Output>({
  initialValues,
  schema,
  onSubmit,
}: FormOptions<Values, Output>): Form<Values> {
  const [submitError, setSubmitError] = useState<string>();
  const formik = useFormik<Values>({
    initialValues,
    // Going backwards leaves each field with its first issue.
    validate: (values) =>
      (schema.safeParse(values).error?.issues ?? []).reduceRight<FormikErrors<Values>>(
        (errors, issue) =>
          setIn(errors, issue.path.join("."), issue.message) as FormikErrors<Values>,
        {},
      ),
    async onSubmit(values) {
      setSubmitError(undefined);
      try {
        await onSubmit(schema.parse(values), values);
      } catch (error) {
        setSubmitError(getErrorMessage(error));
      }
    },
  });

  function getError(path: string): string | undefined {
    const error: unknown = formik.submitCount > 0 && getIn(formik.errors, path);
    return typeof error === "string" ? error : undefined;
  }

  return {
    values: formik.values,
    setValue: (name, value) => void formik.setFieldValue(name, value),
    getTextFieldProps: (path) => ({
      value: getIn(formik.values, path) as string,
      error: getError(path),
      onChangeText: (text) => void formik.setFieldValue(path, text),
    }),
    getError,
    submit: () => void (formik.isSubmitting || formik.submitForm()),
    isSubmitting: formik.isSubmitting,
    submitError,
    fieldErrorSummary:
      formik.submitCount > 0 && !formik.isValid ? "Check the fields marked in red." : undefined,
    hasUnsavedChanges: formik.dirty && !formik.isSubmitting,
  };
}
