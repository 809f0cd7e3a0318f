import { useTranslation } from 'react-i18next';
import { Gallery } from '../../components/listing/Gallery';
import { ListingActions } from '../../components/listing/ListingActions';
import { ListingNotFound } from '../../components/listing/ListingNotFound';
import { ListingRequests } from '../../components/listing/ListingRequests';
import { Specifications } from '../../components/listing/Specifications';
import { StatusHistory } from '../../components/listing/StatusHistory';
import { StockHistory } from '../../components/listing/StockHistory';
import { Summary } from '../../components/listing/Summary';
import { Loaded, Screen, StackHeader } from '../../components/ui';
import { useLocalQuery } from '../../hooks/useLocalQuery';
import type { ScreenProps } from '../../navigation/types';

export function ListingDetailScreen({ route }: ScreenProps<'ListingDetail'>) {
  const { id } = route.params;
  const { t } = useTranslation();
  const query = useLocalQuery(['listing', id], ({ listings }) => listings.get(id));

  return (
    <Screen
      key={id}
      header={<StackHeader title={t('listing.title')} />}
      footer={query.data && <ListingActions listing={query.data} />}
    >
      <Loaded query={query}>
        {(listing) =>
          listing ? (
            <>
              <Gallery id={id} photos={listing.photos} />
              <Summary listing={listing} />
              <ListingRequests listingId={id} />
              <Specifications listing={listing} />
              <StatusHistory history={listing.statusHistory} />
              <StockHistory listing={listing} />
            </>
          ) : (
            <ListingNotFound />
          )
        }
      </Loaded>
    </Screen>
  );
}
