import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { confirm } from '../../stores/overlays';

/**
 * Asks before the user leaves a screen that holds unsaved changes, by any way back. Call what it
 * returns once they are saved, and then navigate.
 */
export function useLeaveGuard(changed: boolean, onDiscard?: () => unknown) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const released = useRef(false);

  usePreventRemove(changed, async ({ data }) => {
    if (!released.current) {
      const discard = await confirm({
        title: t('form.discardTitle'),
        message: t('form.discardMessage'),
        confirmLabel: t('form.discard'),
        cancelLabel: t('form.keepEditing'),
        destructive: true,
      });
      if (!discard) return;
      await onDiscard?.();
    }
    navigation.dispatch(data.action);
  });

  return function allowLeaving() {
    released.current = true;
  };
}
