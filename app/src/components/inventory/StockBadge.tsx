import { isLowStock, type Listing } from '@stockbed/domain';
import { useTranslation } from 'react-i18next';
import { Badge } from '../ui';

const LOOKS = {
  low: { tone: 'warning', icon: 'trending-down' },
  soldOut: { tone: 'danger' },
} as const;

export type Shortage = keyof typeof LOOKS | null;

export function shortageOf(listing: Listing): Shortage {
  if (listing.quantity === 0) return 'soldOut';
  return isLowStock(listing) ? 'low' : null;
}

export function StockBadge({ shortage, plain }: { shortage: Shortage; plain?: boolean }) {
  const { t } = useTranslation();
  return (
    shortage && <Badge {...LOOKS[shortage]} plain={plain} label={t(`inventory.${shortage}`)} />
  );
}
