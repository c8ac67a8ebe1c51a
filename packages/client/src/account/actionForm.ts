import { zodResolver } from '@hookform/resolvers/zod';
import { type DefaultValues, type FieldValues, useForm, type UseFormReturn } from 'react-hook-form';
import type { z } from 'zod';

import { setServerErrors } from '../forms/serverErrors';

type FormSchema = z.ZodType<FieldValues, FieldValues>;

export interface ActionForm<Schema extends FormSchema> extends UseFormReturn<
  z.input<Schema>,
  unknown,
  z.output<Schema>
> {
  /** Validates, runs the action and shows its errors. Resolves to true on success and never rejects. */
  submit: () => Promise<boolean>;
  isSubmitting: boolean;
  /** The message of an error that belongs to no field. */
  formError: string | undefined;
}

/** A form that validates with `schema` and passes the parsed values to `action`. */
export function useActionForm<Input extends FieldValues, Output extends FieldValues>(
  schema: z.ZodType<Output, Input>,
  defaultValues: NoInfer<DefaultValues<Input>>,
  action: (values: NoInfer<Output>) => Promise<unknown>,
): ActionForm<z.ZodType<Output, Input>> {
  const form = useForm<Input, unknown, Output>({ resolver: zodResolver(schema), defaultValues });
  const { isSubmitting, errors } = form.formState;

  async function submit(): Promise<boolean> {
    let isSuccessful = false;
    await form.handleSubmit(async (values) => {
      try {
        await action(values);
        isSuccessful = true;
      } catch (error) {
        setServerErrors(form, error);
      }
    })();
    return isSuccessful;
  }

  return { ...form, submit, isSubmitting, formError: errors.root?.message };
}
