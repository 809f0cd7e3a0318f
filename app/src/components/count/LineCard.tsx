import type { Listing } from '@stockbed/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants';
import { useFormat } from '../../hooks/useFormat';
import { BotanicalName, Card, IconButton, Photo, Text } from '../ui';

interface LineCardProps {
  listing: Listing;
  /** Left out on the first line. */
  onPrevious?(): void;
  onNext(): void;
}

/** The plant being counted, between the steps to its neighbours. */
export function LineCard({ listing, onPrevious, onNext }: LineCardProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const { commonName, botanicalName, bed } = listing;

  return (
    <Card>
      <View style={styles.row}>
        <IconButton
          icon="chevron-back"
          variant="accent"
          label={t('field.count.previous')}
          disabled={!onPrevious}
          onPress={() => onPrevious?.()}
        />
        <Photo photo={listing.photos[0]} />
        <View accessible aria-live="polite" style={styles.words}>
          <Text variant="bodyStrong" numberOfLines={2}>
            {commonName}
          </Text>
          {botanicalName ? <BotanicalName name={botanicalName} numberOfLines={2} /> : null}
          <Text variant="captionStrong">
            {[format.size(listing), bed && t('field.inBed', { bed })].filter(Boolean).join(' · ')}
          </Text>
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
  row: { minHeight: 96, flexDirection: 'row', alignItems: 'center', paddingVertical: spacing.sm },
  words: { flex: 1, minWidth: 0, marginLeft: spacing.gap },
});
