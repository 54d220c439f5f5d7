import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { useForm, type DefaultValues, type FieldValues, type Path } from 'react-hook-form';
import type { ZodMiniType } from 'zod/mini';

import { ApiError } from '@/services/api/ApiError';

/**
 * A form checked by one of the contract's schemas, so by the server's own rules. It brings zod
 * along: use it only in screens that navigation/formScreens.ts loads.
 */
export function useSchemaForm<Input extends FieldValues, Output>(
  schema: ZodMiniType<Output, Input>,
  defaultValues: DefaultValues<Input>,
) {
  const form = useForm<Input, unknown, Output>({
    resolver: standardSchemaResolver(schema),
    defaultValues,
  });

  /** Puts the faults of a 400 beside their fields. */
  function showFaults(error: unknown) {
    const faults = error instanceof ApiError ? error.details.fields : undefined;
    for (const [name, message] of Object.entries(faults ?? {})) {
      form.setError(name as Path<Input>, { message }, { shouldFocus: true });
    }
  }

  return { form, showFaults };
}
