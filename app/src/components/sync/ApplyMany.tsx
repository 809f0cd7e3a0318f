import { needsNewApproval } from '@stockbed/domain';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants';
import { useServices } from '../../context';
import { useLocalWrite } from '../../hooks/useLocalWrite';
import type { Review, Services } from '../../services';
import { isListing } from '../../services/outbox/view';
import { countedTwice } from '../../services/reviews/elsewhere';
import { chosenEdit } from '../../services/reviews/resolve';
import { showDialog, showToast } from '../../stores/overlays';
import { failureMessage } from '../../utils/messages';
import { Button, Text } from '../ui';

function hidesListing(review: Review) {
  const edit = chosenEdit(review, {});
  return edit.ok && isListing(review.subject) && needsNewApproval(review.subject, edit.value);
}

/** `run` takes a write that says how many of the `total` reviews it applied. */
function useApplying() {
  const { t } = useTranslation();
  const write = useLocalWrite();
  const [busy, setBusy] = useState(false);

  async function run(total: number, apply: (services: Services) => Promise<number>) {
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
  const { busy, run } = useApplying();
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
        onPress={() => run(count, (services) => services.reviews.applyStraightforward())}
      />
    </View>
  );
}

/** Two people who count the same bed dispute every line of it, and have one answer for them all. */
export function SettleCounts({ reviews }: { reviews: Review[] }) {
  const { t } = useTranslation();
  const services = useServices();
  const { busy, run } = useApplying();
  const check = useMutation({
    mutationFn: () => countedTwice(services, reviews),
    onError: (error) => showToast(failureMessage(error), { tone: 'danger' }),
  });

  async function settle(twice: Review[]) {
    const count = twice.length;
    const rest = reviews.length - count;
    const leftOver = rest > 0 ? t('sync.counts.rest', { count: rest }) : '';
    if (count === 0) return showToast(leftOver, { tone: 'info' });
    const side = await showDialog({
      title: t('sync.counts.question'),
      message: `${t('sync.counts.twice', { count })} ${leftOver}`.trim(),
      choices: [
        { value: 'mine', label: t('sync.counts.mine') },
        { value: 'theirs', label: t('sync.counts.theirs'), variant: 'secondary' },
      ],
    });
    if (side) await run(count, () => services.reviews.settleCounts(twice, side));
  }

  return (
    <View style={styles.offer}>
      <Text variant="callout">{t('sync.counts.disputed', { count: reviews.length })}</Text>
      <Button
        variant="tinted"
        icon="clipboard-outline"
        label={t('sync.counts.settle')}
        busy={busy || check.isPending}
        onPress={() => check.mutate(undefined, { onSuccess: settle })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  offer: { gap: spacing.sm, padding: spacing.md },
});
