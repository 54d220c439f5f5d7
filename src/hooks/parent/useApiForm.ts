import type { DefaultValues, FieldValues } from 'react-hook-form';
import type { ZodMiniType } from 'zod/mini';

import { hasCode } from '@/services/api/ApiError';

import type { RouteInput, RouteName, RouteReply } from '../../../contract/api/routes';
import { useApiMutation } from '../useApi';
import { useSchemaForm } from '../useSchemaForm';

interface ApiFormOptions<Name extends RouteName, Input, Output> {
  schema: ZodMiniType<Output, Input>;
  defaults: DefaultValues<Input>;
  toRequest: (values: Output) => RouteInput<Name>;
  onSaved?: (reply: RouteReply<Name>) => unknown;
}

/** How a form stands with the server. */
export interface Saving {
  isDirty: boolean;
  hasFaults: boolean;
  isPending: boolean;
  isSaved: boolean;
  /** A failure that belongs to no one field. */
  failure: Error | null;
  submit: () => void;
}

/** A form that is checked by a contract schema and sent to one route. */
export function useApiForm<Name extends RouteName, Input extends FieldValues, Output>(
  route: Name,
  { schema, defaults, toRequest, onSaved }: ApiFormOptions<Name, Input, Output>,
) {
  const { form, showFaults } = useSchemaForm(schema, defaults);
  const mutation = useApiMutation(route, { onError: showFaults, onSuccess: onSaved });
  const { error, isPending, isSuccess } = mutation;

  const mutate = mutation.mutate as unknown as (input: RouteInput<Name>) => void;
  const send = form.handleSubmit((values) => mutate(toRequest(values)), mutation.reset);
  const saving: Saving = {
    isDirty: form.formState.isDirty,
    hasFaults: Object.keys(form.formState.errors).length > 0,
    isPending,
    isSaved: isSuccess,
    failure: hasCode(error, 'invalid_request') && error.details.fields ? null : error,
    submit: () => void (isPending || send()),
  };
  return { form, control: form.control, saving, reply: mutation.data };
}
