import { setStringAsync } from 'expo-clipboard';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { playHaptic } from '../lib/haptics';
import { useAnnouncement } from '../lib/use-announcement';
import { useToastAction } from './use-toast';

const CONFIRMATION_MS = 2000;

/** Copies `text` to the clipboard; `isCopied` stays true briefly afterwards. */
export function useCopy(text: string): { copy: () => void; isCopied: boolean } {
  const { t } = useTranslation();
  const [copiedText, setCopiedText] = useState<string>();
  const isCopied = copiedText === text;
  useAnnouncement(isCopied ? t('common.copied') : undefined);

  useEffect(() => {
    if (copiedText === undefined) return;
    const timeout = setTimeout(() => setCopiedText(undefined), CONFIRMATION_MS);
    return () => clearTimeout(timeout);
  }, [copiedText]);

  const action = useToastAction(async () => {
    await setStringAsync(text);
    playHaptic('success');
    setCopiedText(text);
  });
  return { copy: action.run, isCopied };
}
