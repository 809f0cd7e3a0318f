import type { Listing } from '@stockbed/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants';
import { useWording } from '../../hooks/sync/useWording';
import { BotanicalName, Card, IconButton, Photo, Text } from '../ui';

interface LineCardProps {
  listing: Listing;
  /** Leaves out the photo, so that the words take fewer lines. */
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
          <Text variant="bodyStrong" numberOfLines={2}>
            {commonName}
          </Text>
          {botanicalName ? (
            <BotanicalName name={botanicalName} numberOfLines={compact ? 1 : 2} />
          ) : null}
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
  row: { minHeight: 88, flexDirection: 'row', alignItems: 'center', paddingVertical: spacing.xs },
  roomy: { minHeight: 108 },
  words: { flex: 1, minWidth: 0 },
  photo: { marginRight: spacing.gap },
});
