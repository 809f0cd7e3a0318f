import { isLowStock, type Listing } from '@stockbed/domain';
import { useTranslation } from 'react-i18next';
import { Badge } from '../ui';

/** Shows nothing for a listing that has stock enough. */
export function StockBadge({ listing, plain }: { listing: Listing; plain?: boolean }) {
  const { t } = useTranslation();
  if (!isLowStock(listing)) return null;
  return listing.quantity === 0 ? (
    <Badge plain={plain} tone="danger" label={t('inventory.soldOut')} />
  ) : (
    <Badge plain={plain} tone="warning" icon="trending-down" label={t('inventory.low')} />
  );
}
