import type { Listing } from '@stockbed/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants';
import { useWording } from '../../hooks/sync/useWording';
import { BotanicalName, Card, IconButton, Photo, Text } from '../ui';

interface LineCardProps {
  listing: Listing;
  /** Leaves out the photo, and gives each name one line. */
  compact: boolean;
  /** Left out on the first line. */
  onPrevious?(): void;
  onNext(): void;
}

/** The plant being counted, between the steps to its neighbours. */
export function LineCard({ listing, compact, onPrevious, onNext }: LineCardProps) {
  const { t } = useTranslation();
  const wording = useWording();
  const { commonName, botanicalName } = listing;
  const nameLines = compact ? 1 : 2;

  return (
    <Card>
      <View style={[styles.row, !compact && styles.roomy]}>
        <IconButton
          icon="chevron-back"
          variant="accent"
          label={t('field.count.previous')}
          disabled={!onPrevious}
          onPress={() => onPrevious?.()}
        />
        {!compact && <Photo photo={listing.photos[0]} style={styles.photo} />}
        <View accessible aria-live="polite" style={styles.words}>
          <Text variant="bodyStrong" numberOfLines={nameLines}>
            {commonName}
          </Text>
          {botanicalName ? <BotanicalName name={botanicalName} numberOfLines={nameLines} /> : null}
          <Text variant="captionStrong">{wording.detailsOnSite(listing)}</Text>
        </View>
        <IconButton
          icon="chevron-forward"
          variant="accent"
          label={t('field.count.following')}
          onPress={onNext}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 68, flexDirection: 'row', alignItems: 'center', paddingVertical: spacing.xs },
  roomy: { minHeight: 108 },
  words: { flex: 1, minWidth: 0 },
  photo: { marginRight: spacing.gap },
});
