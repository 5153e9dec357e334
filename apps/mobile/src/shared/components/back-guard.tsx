import { useIsFocused, useNavigationContainerRef } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useContext, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IsContentHiddenContext } from './content-visibility';
import { ConfirmationSheet } from './sheet';

interface BackGuardProps {
  /** When present, going back calls it and stays on the screen. */
  onPreviousStep?: () => void;
  /** When true, leaving the screen asks first. */
  hasUnsavedInput?: boolean;
}

/** Intercepts the header's back button, Android's back button and the iOS swipe alike. */
export function BackGuard({ onPreviousStep, hasUnsavedInput = false }: BackGuardProps): ReactElement | null {
  const { t } = useTranslation();
  // A screen's own `dispatch` adds its route as the action's source, which a parent stack rejects.
  const navigation = useNavigationContainerRef();
  const isFocused = useIsFocused();
  const isVisible = !useContext(IsContentHiddenContext) && isFocused;
  const [blockedAction, setBlockedAction] = useState<NavigationAction>();

  usePreventRemove(isVisible && (Boolean(onPreviousStep) || hasUnsavedInput), ({ data: { action } }) => {
    if (action.type !== 'GO_BACK' && action.type !== 'POP') navigation.dispatch(action);
    else if (onPreviousStep) onPreviousStep();
    else setBlockedAction(action);
  });

  if (!blockedAction) return null;
  return (
    <ConfirmationSheet
      icon={TriangleAlert}
      title={t('common.discardTitle')}
      body={t('common.discardBody')}
      confirmLabel={t('common.discardConfirm')}
      cancelLabel={t('common.discardCancel')}
      onConfirm={() => {
        setBlockedAction(undefined);
        navigation.dispatch(blockedAction);
      }}
      onClose={() => setBlockedAction(undefined)}
    />
  );
}
