import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/useFormat';
import { useLocalQuery } from '../../hooks/useLocalQuery';
import { RequestBadges } from '../requests/RequestRow';
import { Row, Section } from '../ui';

/** Shows nothing while no buyer is asking. */
export function ListingRequests({ listingId }: { listingId: string }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { data: open = [] } = useLocalQuery(['listingRequests', listingId], ({ requests }) =>
    requests.open({ listingId }),
  );
  if (open.length === 0) return null;

  return (
    <Section flat title={t('listing.openRequests')}>
      {open.map((request) => (
        <Row
          key={request.id}
          title={request.projectName}
          subtitle={t('listing.wanted', {
            quantity: request.quantity,
            date: format.date(request.neededBy),
          })}
        >
          <RequestBadges request={request} />
        </Row>
      ))}
    </Section>
  );
}
