import { problemsOf, type Problems } from '@stockbed/domain';
import {
  useForm,
  type DefaultValues,
  type FieldErrors,
  type FieldValues,
  type Path,
} from 'react-hook-form';
import type { z } from 'zod';
import { problemMessage } from '../../utils/messages';
import { useOneAtATime } from '../useOneAtATime';

interface CheckedForm<Values, Output> {
  /** List them in the order of the screen: that is how the first error is found. */
  defaultValues: Values & DefaultValues<Values>;
  /** Turns what was typed into field values, and passes them through a schema of the domain. */
  parse(values: Values): z.ZodSafeParseResult<Output>;
  /** Words a problem, for a form that quotes limits in other units. */
  describe?: typeof problemMessage;
}

/** A react-hook-form form that shows the domain's problems beside its fields. */
export function useCheckedForm<Values extends FieldValues, Output>({
  defaultValues,
  parse,
  describe = problemMessage,
}: CheckedForm<Values, Output>) {
  const names = Object.keys(defaultValues) as Path<Values>[];
  const errorsOf = (problems: Problems) =>
    Object.fromEntries(
      Object.entries(problems).map(([name, type]) => [
        name,
        { type, message: describe(name, type) },
      ]),
    );

  const form = useForm<Values, unknown, Output>({
    defaultValues,
    shouldFocusError: false,
    resolver: (values) => {
      const result = parse(values);
      if (result.success) return { values: result.data, errors: {} };
      return { values: {}, errors: errorsOf(problemsOf(result.error)) as FieldErrors<Values> };
    },
  });

  const goToFirst = (errors: object) => {
    const first = names.find((name) => name in errors);
    if (first) form.setFocus(first);
  };

  const submitOnce = useOneAtATime((onValid: (output: Output) => unknown) =>
    form.handleSubmit((output) => onValid(output), goToFirst)(),
  );

  return {
    form,
    /** Makes a button's handler: runs `onValid`, or scrolls to the first error. */
    submit: (onValid: (output: Output) => unknown) => () => submitOnce(onValid),
    /** Shows what the rules or the server found, and scrolls to the first. */
    showProblems(problems: Problems) {
      const errors = errorsOf(problems);
      for (const name of names) {
        const error = errors[name];
        if (error) form.setError(name, error);
      }
      goToFirst(errors);
    },
  };
}
