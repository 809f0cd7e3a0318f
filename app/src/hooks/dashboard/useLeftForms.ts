import { StackActions, useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../context';
import { showDialog } from '../../stores/overlays';
import type { WayBack } from '../forms/useUnsavedWork';
import { useAppNavigation } from '../useAppNavigation';
import { useLocalWrite } from '../useLocalWrite';

/** The half-filled forms that a killed app left, each with the offer to continue or discard it. */
export function useLeftForms() {
  const { t } = useTranslation();
  const { scratch } = useServices();
  const navigation = useAppNavigation();
  const write = useLocalWrite();
  const focused = useIsFocused();
  // Forms are stored without telling screens, so this starts afresh at each return.
  const { data = [], refetch } = useQuery({
    queryKey: ['leftForms', focused],
    queryFn: () => scratch.list<{ wayBack?: WayBack }>('form:'),
    enabled: focused,
  });

  return data.flatMap(({ key, value }) => {
    if (!value.wayBack) return [];
    const { route, subject } = value.wayBack;
    const title = subject ? t('dashboard.left.named', { subject }) : t('dashboard.left.unnamed');

    async function offer() {
      const choice = await showDialog({
        title,
        message: t('dashboard.left.hint'),
        choices: [
          { value: 'continue', label: t('common.continue') },
          { value: 'discard', label: t('form.discard'), variant: 'danger' },
        ],
      });
      if (choice === 'continue') navigation.dispatch(StackActions.push(route.name, route.params));
      if (choice === 'discard') await write(() => scratch.remove(key).then(() => refetch()));
    }
    return { key, title, offer };
  });
}
