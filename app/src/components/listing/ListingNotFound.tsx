import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { EmptyState } from '../ui';

export function ListingNotFound() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <EmptyState
      icon="leaf-outline"
      tone="neutral"
      title={t('listing.notFound')}
      message={t('listing.notFoundMessage')}
      action={{
        label: t('listing.toInventory'),
        onPress: () => navigation.popTo('Tabs', { screen: 'Inventory' }),
      }}
    />
  );
}
