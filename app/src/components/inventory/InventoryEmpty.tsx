import { useTranslation } from 'react-i18next';
import { useListingTotal } from '../../hooks/listings/useListingTotal';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { replaceFilter } from '../../stores/inventoryFilter';
import { AfterFirstSync } from '../AfterFirstSync';
import { Button, EmptyState } from '../ui';

/** Why the list has no rows: they have not arrived, none matches, or there are none. */
export function InventoryEmpty() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const total = useListingTotal();

  if (total === undefined) return null;
  if (total > 0) {
    return (
      <EmptyState
        icon="search-outline"
        tone="neutral"
        title={t('inventory.noMatches')}
        message={t('inventory.noMatchesMessage')}
        action={{
          variant: 'tinted',
          label: t('inventory.showAll'),
          onPress: () => replaceFilter({ siteId: null }),
        }}
      />
    );
  }
  return (
    <AfterFirstSync>
      <EmptyState
        icon="leaf-outline"
        title={t('inventory.empty')}
        action={{
          icon: 'add',
          label: t('inventory.addFirst'),
          onPress: () => navigation.navigate('ListingEditor', {}),
        }}
      >
        <Button
          variant="link"
          label={t('inventory.tools.Import.label')}
          onPress={() => navigation.navigate('Import')}
        />
      </EmptyState>
    </AfterFirstSync>
  );
}
