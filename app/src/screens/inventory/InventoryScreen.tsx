import { useTranslation } from 'react-i18next';
import { LoadingState, Screen, TabHeader } from '../../components/ui';

export function InventoryScreen() {
  const { t } = useTranslation();
  return (
    <Screen header={<TabHeader title={t('tab.Inventory')} />} scroll={false}>
      <LoadingState />
    </Screen>
  );
}
