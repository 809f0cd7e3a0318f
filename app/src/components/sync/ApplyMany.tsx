import { needsNewApproval } from '@stockbed/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants';
import { useLocalWrite } from '../../hooks/useLocalWrite';
import type { Review, Services } from '../../services';
import { isListing } from '../../services/outbox/view';
import { chosenEdit } from '../../services/reviews/resolve';
import { Button, showDialog, showToast, Text } from '../ui';

function hidesListing(review: Review) {
  const edit = chosenEdit(review, {});
  return edit.ok && isListing(review.subject) && needsNewApproval(review.subject, edit.value);
}

/** `run` takes a write that says how many of the `total` reviews it applied. */
function useApplying(total: number) {
  const { t } = useTranslation();
  const write = useLocalWrite();
  const [busy, setBusy] = useState(false);

  async function run(apply: (services: Services) => Promise<number>) {
    setBusy(true);
    const result = await write(apply);
    setBusy(false);
    if (!result.ok) return;
    const applied = result.value;
    if (applied < total) showToast(t('sync.appliedSome', { applied, total }), { tone: 'info' });
    else showToast(t('sync.appliedAll', { count: applied }));
  }
  return { busy, run };
}

export function ApplyStraightforward({ reviews }: { reviews: Review[] }) {
  const { t } = useTranslation();
  const count = reviews.length;
  const { busy, run } = useApplying(count);
  const hidden = reviews.filter(hidesListing).length;

  return (
    <View style={styles.offer}>
      <Text variant="callout">{t('sync.straightforward', { count })}</Text>
      {hidden > 0 && (
        <Text variant="captionStrong" color="warning">
          {t('sync.backToReview', { count: hidden })}
        </Text>
      )}
      <Button
        icon="checkmark-done"
        label={t('sync.applyAll', { count })}
        busy={busy}
        onPress={() => run((services) => services.reviews.applyStraightforward())}
      />
    </View>
  );
}

/** Two people who count the same bed dispute every line of it, and have one answer for them all. */
export function SettleCounts({ reviews }: { reviews: Review[] }) {
  const { t } = useTranslation();
  const count = reviews.length;
  const { busy, run } = useApplying(count);

  async function settle() {
    const side = await showDialog({
      title: t('sync.counts.question'),
      message: t('sync.counts.caution'),
      choices: [
        { value: 'mine', label: t('sync.counts.mine') },
        { value: 'theirs', label: t('sync.counts.theirs'), variant: 'secondary' },
      ],
    });
    if (side) await run((services) => services.reviews.settleCounts(reviews, side));
  }

  return (
    <View style={styles.offer}>
      <Text variant="callout">{t('sync.counts.disputed', { count })}</Text>
      <Button
        variant="tinted"
        icon="clipboard-outline"
        label={t('sync.counts.settle')}
        busy={busy}
        onPress={settle}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  offer: { gap: spacing.sm, padding: spacing.md },
});
