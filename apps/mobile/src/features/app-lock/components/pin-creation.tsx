import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PinEntry } from './pin-entry';

/** Asks for a new PIN twice. If `onCreate` rejects, entering the PIN again retries it. */
export function PinCreation({ onCreate }: { onCreate: (pin: string) => Promise<void> }): ReactElement {
  const { t } = useTranslation();
  const [firstPin, setFirstPin] = useState<string>();
  const [hasMismatch, setHasMismatch] = useState(false);

  async function submitPin(pin: string): Promise<boolean> {
    const isMismatch = firstPin !== undefined && pin !== firstPin;
    setHasMismatch(isMismatch);
    if (pin === firstPin) await onCreate(pin);
    else setFirstPin(isMismatch ? undefined : pin);
    return !isMismatch;
  }

  return (
    <PinEntry
      title={t(firstPin ? 'pin.repeat' : 'pin.create')}
      hint={t('pin.createHint')}
      error={hasMismatch ? t('pin.mismatch') : undefined}
      onSubmit={submitPin}
    />
  );
}
