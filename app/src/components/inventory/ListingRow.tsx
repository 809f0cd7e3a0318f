import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { PixelRatio, StyleSheet, View } from 'react-native';
import { colors, radius, sizes, spacing, statusTones, tones } from '../../constants';
import { useFormat } from '../../hooks/useFormat';
import type { LocalListing } from '../../services';
import type { Format } from '../../utils/format';
import { BotanicalLine, Icon, Photo, StatusChip, SyncBadge, Text, Touchable } from '../ui';
import { shortageOf, StockBadge, type Shortage } from './StockBadge';

const ROW_HEIGHT = 92;
const THUMBNAIL = 56;
const PILL_HEIGHT = 30;
const DIGIT_WIDTH = 9;
const UNKNOWN = '—';

interface ListingRowProps {
  listing: LocalListing;
  onPress(listing: LocalListing): void;
  /** Makes the quantity a button of its own. */
  onPressQuantity?(listing: LocalListing): void;
  /** Makes the row a checkbox. */
  checked?: boolean;
}

const pillWidth = (text: string) =>
  Math.max(sizes.touch, text.length * DIGIT_WIDTH * PixelRatio.getFontScale() + spacing.md);

/** Has no root view: the quantity button is positioned relative to the list's cell. */
export const ListingRow = memo(function ListingRow(props: ListingRowProps) {
  const { listing, onPress, onPressQuantity, checked } = props;
  const { t } = useTranslation();
  const format = useFormat();
  const quantity = listing.quantity === null ? UNKNOWN : format.number(listing.quantity);
  const width = pillWidth(quantity);

  return (
    <>
      <Touchable
        role={checked === undefined ? 'button' : 'checkbox'}
        aria-checked={checked}
        feedback="tint"
        onPress={() => onPress(listing)}
        style={styles.row}
      >
        <StatusStripe status={listing.status} />
        {checked === true && <Icon name="checkbox" size={24} color="accent" />}
        {checked === false && <Icon name="square-outline" size={24} color="muted" />}
        <Photo photo={listing.photos[0]} />
        <View style={styles.fill}>
          <Description listing={listing} format={format} />
          <StatusLine
            status={listing.status}
            shortage={shortageOf(listing)}
            quantity={onPressQuantity ? null : quantity}
            paddingRight={onPressQuantity ? width + spacing.xs : 0}
          />
          {listing.syncState !== 'synced' && (
            <View style={styles.onThumbnail}>
              <SyncBadge state={listing.syncState} compact />
            </View>
          )}
        </View>
      </Touchable>
      {/* A sibling of the row, because a screen reader cannot focus a nested button. */}
      {onPressQuantity && (
        <Touchable
          aria-label={t('inventory.adjustQuantity', { name: listing.commonName, quantity })}
          onPress={() => onPressQuantity(listing)}
          style={styles.quantity}
        >
          <View style={[styles.pill, { minWidth: width }]}>
            <Text variant="calloutStrong" tabular>
              {quantity}
            </Text>
          </View>
        </Touchable>
      )}
    </>
  );
});

const StatusStripe = memo(function StatusStripe({ status }: Pick<LocalListing, 'status'>) {
  return <View style={[styles.stripe, { backgroundColor: tones[statusTones[status]].stripe }]} />;
});

function Description({ listing, format }: { listing: LocalListing; format: Format }) {
  return (
    <>
      <View style={[styles.line, styles.firstLine]}>
        <Text variant="bodyStrong" numberOfLines={2} style={styles.name}>
          {listing.commonName}
        </Text>
        {listing.unitPrice !== null && (
          <Text variant="calloutStrong" color="accent" tabular>
            {format.money(listing.unitPrice)}
          </Text>
        )}
      </View>
      <View style={styles.line}>
        <BotanicalLine name={listing.botanicalName ?? ''} />
        <Text variant="caption" color="muted" numberOfLines={1} style={styles.size}>
          {format.size(listing)}
        </Text>
      </View>
    </>
  );
}

interface StatusLineProps extends Pick<LocalListing, 'status'> {
  shortage: Shortage;
  /** The formatted quantity, or null when the quantity button displays it. */
  quantity: string | null;
  /** The width reserved for the quantity button. */
  paddingRight: number;
}

/** Memoised on primitive props, which usually stay the same when a row is recycled. */
const StatusLine = memo(function StatusLine(props: StatusLineProps) {
  const { status, shortage, quantity, paddingRight } = props;
  return (
    <View style={[styles.line, styles.lastLine, { paddingRight }]}>
      <View style={styles.badges}>
        <StatusChip status={status} />
        {shortage && <StockBadge shortage={shortage} plain />}
      </View>
      {quantity !== null && (
        <Text variant="calloutStrong" tabular>
          {quantity}
        </Text>
      )}
    </View>
  );
});

/** Stands in for a row that a fast scroll reaches before it has been read. */
export function ListingRowPlaceholder() {
  return (
    <View style={styles.row}>
      <View style={[styles.thumbnail, styles.blank]} />
      <View style={styles.bars}>
        <View style={[styles.bar, styles.blank]} />
        <View style={[styles.bar, styles.blank, styles.shortBar]} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: ROW_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.gap,
    paddingHorizontal: spacing.gap,
    paddingVertical: spacing.sm,
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
  stripe: { position: 'absolute', top: 0, bottom: 0, left: 0, width: 3 },
  thumbnail: { width: THUMBNAIL, height: THUMBNAIL, borderRadius: radius.control },
  fill: { flex: 1, minWidth: 0 },
  line: { minHeight: 18, flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  // A price that would leave the name less than this goes under it.
  name: { flexGrow: 1, flexBasis: '50%' },
  firstLine: { flexWrap: 'wrap', alignItems: 'flex-start', justifyContent: 'flex-end', rowGap: 0 },
  lastLine: { minHeight: PILL_HEIGHT, marginTop: spacing.xs, gap: spacing.xs },
  size: { maxWidth: '55%' },
  badges: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 6,
  },
  onThumbnail: {
    position: 'absolute',
    top: '50%',
    left: -spacing.xl,
    marginTop: spacing.sm,
    padding: spacing.xs,
    borderRadius: radius.pill,
    backgroundColor: colors.surface,
  },
  quantity: {
    position: 'absolute',
    right: 0,
    bottom: 1,
    padding: spacing.gap,
    paddingBottom: spacing.sm,
  },
  pill: {
    minHeight: PILL_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: radius.control,
    borderColor: colors.outline,
    backgroundColor: colors.well,
  },
  blank: { backgroundColor: colors.page },
  bars: { flex: 1, gap: spacing.gap },
  bar: { width: '70%', height: spacing.gap, borderRadius: radius.pill },
  shortBar: { width: '40%' },
});
