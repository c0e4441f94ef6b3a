import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useRef, useState } from 'react';
import {
  get,
  useForm,
  type DefaultValues,
  type FieldPath,
  type FieldValues,
  type UseFormReturn,
} from 'react-hook-form';
import type { z } from 'zod';
import { problemOf, type ApiError } from '../../../shared/services/apiError';
import { toast } from '../toast';

export interface SchemaForm<Values extends FieldValues, Output>
  extends UseFormReturn<Values, unknown, Output> {
  submit(): Promise<void>;
  busy: boolean;
  /** True while leaving would lose something. */
  unsaved: boolean;
  /** The last failure that belongs to no field. */
  problem: ApiError | null;
  /** Puts a failure beside the field that it names, or else in `problem`. */
  showProblem(error: unknown): void;
}

/** A form checked by a schema. `save` gets the parsed values, and may reject. */
export function useSchemaForm<Values extends FieldValues, Output>(
  schema: z.ZodType<Output, Values>,
  defaultValues: DefaultValues<NoInfer<Values>>,
  save: (values: NoInfer<Output>) => unknown,
): SchemaForm<Values, Output> {
  const form = useForm<Values, unknown, Output>({
    resolver: zodResolver(schema),
    defaultValues,
    mode: 'onTouched',
  });
  const [problem, setProblem] = useState<ApiError | null>(null);
  const saving = useRef(false);
  const showing = useRef(false);
  useEffect(() => {
    showing.current = true;
    return () => {
      showing.current = false;
    };
  }, []);
  const { isDirty, isSubmitting } = form.formState;

  function showProblem(error: unknown): void {
    const failure = problemOf(error);
    const field = failure.field?.replace(/\.\d+$/, '');
    if (!showing.current) {
      toast.failed(failure);
    } else if (field && get(form.getValues(), field) !== undefined) {
      form.setError(
        field as FieldPath<Values>,
        { message: failure.message },
        { shouldFocus: true },
      );
    } else {
      setProblem(failure);
    }
  }

  async function submit(): Promise<void> {
    if (saving.current) {
      return;
    }
    saving.current = true;
    setProblem(null);
    await form
      .handleSubmit(values => save(values))()
      .catch(showProblem);
    saving.current = false;
  }

  return {
    ...form,
    submit,
    problem,
    showProblem,
    busy: isSubmitting,
    unsaved: isDirty && !isSubmitting,
  };
}
