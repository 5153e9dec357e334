import type { LucideIcon } from 'lucide-react-native';
import X from 'lucide-react-native/icons/x';
import { useContext, type PropsWithChildren, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, Pressable, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { Tone } from '../theme/colors';
import { ThemeRoot } from '../theme/theme-context';
import { Appear } from './appear';
import { Button, IconButton } from './button';
import { IsContentHiddenContext } from './content-visibility';
import { IconBadge } from './icon';
import { Text } from './text';

export interface SheetProps extends PropsWithChildren {
  title: string;
  body?: string;
  icon?: LucideIcon;
  tone?: Tone;
  onClose: () => void;
}

/** A bottom sheet that is open while it is mounted. */
export function Sheet({ title, body, icon, tone, onClose, children }: SheetProps): ReactElement | null {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  if (useContext(IsContentHiddenContext)) return null;

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      // iOS drops a modal that opens while another is still animating out.
      animationType="none"
      aria-label={title}
      onRequestClose={onClose}
    >
      <ThemeRoot>
        <View className="flex-1 justify-end bg-black/60" style={{ paddingTop: insets.top }}>
          <Pressable aria-hidden tabIndex={-1} onPress={onClose} className="min-h-11 flex-1" />
          <Appear offset={80} style={{ flexShrink: 1 }}>
            <View className="shrink rounded-t-card bg-surface">
              <ScrollView
                contentContainerStyle={{
                  gap: 12,
                  padding: 20,
                  paddingTop: 24,
                  paddingBottom: insets.bottom + 20,
                }}
              >
                {icon ? <IconBadge icon={icon} tone={tone} /> : null}
                <Text role="heading" variant="heading" isCentered className={icon ? '' : 'px-9'}>
                  {title}
                </Text>
                {body ? (
                  <Text color="muted" isCentered className="mb-2">
                    {body}
                  </Text>
                ) : null}
                {children}
              </ScrollView>
              <View className="absolute end-3 top-3.5">
                <IconButton icon={X} color="muted" label={t('common.close')} onPress={onClose} />
              </View>
            </View>
          </Appear>
        </View>
      </ThemeRoot>
    </Modal>
  );
}

interface ConfirmationSheetProps extends SheetProps {
  confirmLabel: string;
  cancelLabel?: string;
  onConfirm: () => void;
  isPending?: boolean;
}

/** Asks before a destructive action. */
export function ConfirmationSheet({
  confirmLabel,
  cancelLabel,
  onConfirm,
  isPending,
  children,
  ...props
}: ConfirmationSheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet tone="danger" {...props}>
      {children}
      <Button variant="danger" label={confirmLabel} onPress={onConfirm} isLoading={isPending} />
      <Button variant="link" label={cancelLabel ?? t('common.cancel')} onPress={props.onClose} />
    </Sheet>
  );
}
