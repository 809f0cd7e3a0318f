import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { sizes, spacing } from '../../constants';
import type { Walk } from '../../hooks/field/useWalk';
import { useWording } from '../../hooks/sync/useWording';
import { useFormat } from '../../hooks/useFormat';
import type { LocalListing } from '../../services';
import { filterOf } from '../../services/field/count';
import { ListingPicker } from '../scan/ListingPicker';
import { RecordRow } from '../sync/RecordRow';
import { Badge, Button, Icon, ProgressBar, Text, Touchable } from '../ui';

interface CountProgressProps {
  walk: Walk;
  onOpen(listing: LocalListing): void;
  onReview(): void;
}

/** How far the count has come. A tap lists its lines, to go to any of them. */
export function CountProgress({ walk, onOpen, onReview }: CountProgressProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const wording = useWording();
  const [listOpen, setListOpen] = useState(false);
  const { lines, scope } = walk.count;
  const progress = { done: lines.size, total: walk.order.length };
  const summary = t('field.count.progress', progress);

  function open(listing: LocalListing) {
    setListOpen(false);
    onOpen(listing);
  }

  return (
    <View style={styles.bar}>
      <Touchable
        aria-label={`${summary}. ${t('field.count.allLines')}`}
        onPress={() => setListOpen(true)}
        style={styles.opener}
      >
        <Icon name="list" size={24} color="accent" />
        <View style={styles.progress}>
          <Text variant="captionStrong" tabular>
            {summary}
          </Text>
          <ProgressBar label={summary} {...progress} />
        </View>
      </Touchable>
      <Button variant="secondary" label={t('field.count.finish')} onPress={onReview} />
      {listOpen && (
        <ListingPicker
          title={t('field.count.allLines')}
          subtitle={summary}
          filter={filterOf(scope)}
          sort="bed"
          renderRow={(listing) => {
            const line = lines.get(listing.id);
            return (
              <RecordRow
                record={listing}
                subtitle={wording.detailsOnSite(listing)}
                trailing={
                  line && <Badge tone="info" icon="checkmark" label={format.number(line.counted)} />
                }
                onPress={() => open(listing)}
              />
            );
          }}
          onClose={() => setListOpen(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', gap: spacing.gap },
  opener: {
    flex: 1,
    minHeight: sizes.touch,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.gap,
  },
  progress: { flex: 1, gap: spacing.xs },
});
