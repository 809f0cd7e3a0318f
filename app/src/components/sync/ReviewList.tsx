import { needsNewApproval } from '@stockbed/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useLocalQuery } from '../../hooks/useLocalQuery';
import { useLocalWrite } from '../../hooks/useLocalWrite';
import type { Review } from '../../services';
import { isListing } from '../../services/outbox/view';
import { chosenEdit } from '../../services/reviews/resolve';
import { whyInReview } from '../../utils/sync/wording';
import { Button, Section, showToast, Text } from '../ui';
import { RecordRow } from './RecordRow';

const PAGE = 20;

function hidesListing(review: Review) {
  const edit = chosenEdit(review, {});
  return edit.ok && isListing(review.subject) && needsNewApproval(review.subject, edit.value);
}

/** Everything that waits for the user, with those that need a decision first. */
export function ReviewList() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [shown, setShown] = useState(PAGE);
  const { data: all = [] } = useLocalQuery(['reviews'], ({ reviews }) => reviews.list());
  if (all.length === 0) return null;

  const easy = all.filter(({ straightforward }) => straightforward);
  const inOrder = [...all.filter(({ straightforward }) => !straightforward), ...easy];
  return (
    <Section title={t('sync.toReview', { count: all.length })}>
      {easy.length > 0 && <ApplyAll reviews={easy} />}
      {inOrder.slice(0, shown).map((review) => (
        <RecordRow
          key={review.entityId}
          record={review.subject}
          subtitle={whyInReview(review)}
          onPress={() => navigation.navigate('ReviewChanges', { entityId: review.entityId })}
        />
      ))}
      {all.length > shown && (
        <Button variant="link" label={t('sync.showMore')} onPress={() => setShown(shown + PAGE)} />
      )}
    </Section>
  );
}

function ApplyAll({ reviews }: { reviews: Review[] }) {
  const { t } = useTranslation();
  const write = useLocalWrite();
  const [busy, setBusy] = useState(false);
  const total = reviews.length;
  const hidden = reviews.filter(hidesListing).length;

  async function applyAll() {
    setBusy(true);
    const result = await write((services) => services.reviews.applyStraightforward());
    setBusy(false);
    if (!result.ok) return;
    const applied = result.value;
    if (applied < total) showToast(t('sync.appliedSome', { applied, total }), { tone: 'info' });
    else showToast(t('sync.appliedAll', { count: applied }));
  }

  return (
    <View style={styles.applyAll}>
      <Text variant="callout">{t('sync.straightforward', { count: total })}</Text>
      {hidden > 0 && (
        <Text variant="captionStrong" color="warning">
          {t('sync.backToReview', { count: hidden })}
        </Text>
      )}
      <Button
        icon="checkmark-done"
        label={t('sync.applyAll', { count: total })}
        busy={busy}
        onPress={applyAll}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  applyAll: { gap: spacing.sm, padding: spacing.md },
});
