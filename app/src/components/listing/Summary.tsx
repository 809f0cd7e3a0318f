import { isSoldOut } from '@stockbed/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants';
import { useListingActions } from '../../hooks/listings/useListingActions';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useFormat } from '../../hooks/useFormat';
import type { LocalListing } from '../../services';
import { shortageOf, StockBadge } from '../inventory/StockBadge';
import { Banner, BotanicalName, Card, StatusChip, SyncBadge, Text } from '../ui';
import { QuickAdjustSheet } from './QuickAdjustSheet';
import { Tool } from './Tool';

/** The top of a listing's detail: what it is, what needs attention, and the everyday tools. */
export function Summary({ listing }: { listing: LocalListing }) {
  const { id, commonName, botanicalName, unitPrice, quantity, syncState } = listing;
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useAppNavigation();
  const [adjusting, setAdjusting] = useState(false);

  return (
    <Card flat padded>
      <View style={styles.names}>
        <Text role="heading" variant="title">
          {commonName}
        </Text>
        {botanicalName !== null && <BotanicalName name={botanicalName} variant="callout" />}
        <View style={styles.badges}>
          <StatusChip status={listing.status} />
          <StockBadge shortage={shortageOf(listing)} />
          {syncState === 'pending' && <SyncBadge state={syncState} />}
        </View>
      </View>
      <Notices listing={listing} />
      <View style={styles.figures}>
        <Figure
          label={t('label.unitPrice')}
          value={unitPrice === null ? null : format.money(unitPrice)}
        />
        <Figure
          label={t('listing.inStock')}
          value={quantity === null ? null : format.number(quantity)}
        />
      </View>
      <View style={styles.tools}>
        <Tool
          icon="options-outline"
          label={t('listing.adjust.title')}
          onPress={() => setAdjusting(true)}
        />
        <Tool
          icon="copy-outline"
          label={t('listing.duplicate')}
          onPress={() => navigation.navigate('ListingEditor', { duplicateOf: id })}
        />
        <Tool
          icon="qr-code-outline"
          label={t('listing.printLabel')}
          onPress={() => navigation.navigate('Labels', { listingIds: [id] })}
        />
      </View>
      {adjusting && (
        <QuickAdjustSheet listing={listing} withPrice onClose={() => setAdjusting(false)} />
      )}
    </Card>
  );
}

function Notices({ listing }: { listing: LocalListing }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { offerTakeDown } = useListingActions();
  const inConflict = listing.syncState === 'conflict';
  return (
    <>
      {inConflict && (
        <Banner
          tone="warning"
          icon="git-compare-outline"
          title={t('syncState.conflict')}
          message={t('listing.conflictMessage')}
          onPress={() => navigation.navigate('ReviewChanges', { entityId: listing.id })}
        />
      )}
      {listing.rejectionReason !== null && (
        <Banner tone="danger" title={t('listing.rejection')} message={listing.rejectionReason} />
      )}
      {isSoldOut(listing) && !inConflict && (
        <Banner
          tone="warning"
          title={t('listing.takeDownNow')}
          message={t('listing.soldOutMessage')}
          onPress={() => offerTakeDown(null, listing)}
        />
      )}
    </>
  );
}

function Figure({ label, value }: { label: string; value: string | null }) {
  const { t } = useTranslation();
  return (
    <View accessible style={styles.figure}>
      <Text variant="overline" color="muted">
        {label}
      </Text>
      {value === null ? (
        <Text variant="heading" color="muted">
          {t('listing.notSet')}
        </Text>
      ) : (
        <Text variant="figure">{value}</Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  names: { gap: 2 },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, marginTop: spacing.xs },
  figures: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  figure: { flexGrow: 1, minWidth: '40%' },
  tools: { flexDirection: 'row', gap: spacing.sm },
});
