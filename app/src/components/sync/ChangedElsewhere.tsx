import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../context';
import { useIsOffline } from '../../hooks/sync/useSyncStatus';
import type { Review } from '../../services';
import { changesElsewhere } from '../../services/reviews/elsewhere';
import { StockEntry } from '../listing/StockHistory';
import { Section } from '../ui';

/** Who changed a disputed quantity, when and why. With no connection the review goes without. */
export function ChangedElsewhere({ review }: { review: Review }) {
  const { t } = useTranslation();
  const services = useServices();
  const { data: changes = [] } = useQuery({
    queryKey: ['changesElsewhere', review.stamp],
    queryFn: () => changesElsewhere(services, review),
    enabled: !useIsOffline(),
  });
  if (changes.length === 0) return null;

  return (
    <Section title={t('sync.elsewhere')}>
      {changes.map((event) => (
        <StockEntry key={event.version} event={event} />
      ))}
    </Section>
  );
}
