import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { useForm, type Control } from 'react-hook-form';
import { z } from 'zod/v3';
import { FIELD_SCHEMAS } from '../../../shared/lib/field-schemas';
import { useAction, type Action } from '../../../shared/lib/use-action';
import { useRuntime } from '../../../shared/runtime/runtime-context';
import { openRequest } from './open-request';
import { trackRequest } from './requests';

const TRACK_SCHEMA = z.object({ requestNumber: FIELD_SCHEMAS.requestNumber });

export function useTrackForm(): { control: Control<z.infer<typeof TRACK_SCHEMA>>; submission: Action<[]> } {
  const runtime = useRuntime();
  const { control, handleSubmit } = useForm({
    resolver: standardSchemaResolver(TRACK_SCHEMA),
    defaultValues: { requestNumber: '' },
  });
  const submission = useAction(() =>
    handleSubmit(async ({ requestNumber }) => {
      await trackRequest(runtime, requestNumber);
      openRequest(requestNumber);
    })(),
  );
  return { control, submission };
}
