import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { router, useLocalSearchParams, useNavigation } from 'expo-router';
import { useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { z } from 'zod/v3';
import { FIELD_SCHEMAS } from '../../../shared/lib/field-schemas';
import { playHaptic } from '../../../shared/lib/haptics';
import { generateShareCode } from '../../../shared/lib/random';
import { useAction, type Action } from '../../../shared/lib/use-action';
import { useRuntime } from '../../../shared/runtime/runtime-context';
import type { Profile } from '../../../shared/storage/records';
import { openShareSheet, saveShareFile } from '../../files/lib/share-files';
import { DEFAULT_PRESET, getAvailablePresets, PRESETS } from '../../qr/lib/disclosure-presets';

const SHARE_SCHEMA = z.object({
  kind: z.enum(['qr', 'ekyc']),
  preset: z.enum(PRESETS),
  shareCode: FIELD_SCHEMAS.shareCode,
});

type ShareValues = z.infer<typeof SHARE_SCHEMA>;

export function useShareForm(profile: Profile): { form: UseFormReturn<ShareValues>; submission: Action<[]> } {
  const runtime = useRuntime();
  const navigation = useNavigation();
  const requestedPreset = useLocalSearchParams<{ preset?: string }>().preset;
  const [defaultValues] = useState<ShareValues>(() => ({
    kind: 'qr',
    preset: getAvailablePresets(profile).find((preset) => preset === requestedPreset) ?? DEFAULT_PRESET,
    shareCode: generateShareCode(runtime.device),
  }));
  const form = useForm({ resolver: standardSchemaResolver(SHARE_SCHEMA), defaultValues, mode: 'onTouched' });

  async function createAndShareFile({ kind, preset, shareCode }: ShareValues): Promise<void> {
    const disclosurePreset = kind === 'qr' ? preset : undefined;
    const content = await runtime.api.createShareFile(
      { residentIdentifier: profile.identityNumber, kind, shareCode, disclosurePreset },
      profile,
    );
    const shareFile = await saveShareFile(runtime, { kind, profileId: profile.id, content, shareCode });
    // The response can arrive after the holder has left; the file then stays in the list of recent files.
    const isHolderPresent =
      navigation.isFocused() &&
      runtime.session.getState().isInForeground &&
      runtime.pinStore.state.getState().isUnlocked;
    if (!isHolderPresent) return;
    playHaptic('success');
    // The file's screen shows the share code, which the recipient needs, when the share sheet closes.
    router.push(`/file/${shareFile.id}`);
    await openShareSheet(runtime, shareFile);
  }

  return { form, submission: useAction(() => form.handleSubmit(createAndShareFile)()) };
}
