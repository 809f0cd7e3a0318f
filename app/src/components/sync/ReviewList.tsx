import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWording } from '../../hooks/sync/useWording';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useLocalQuery } from '../../hooks/useLocalQuery';
import { isDisputedCount } from '../../services/reviews/review';
import { whyInReview } from '../../utils/reviewWording';
import { Button, Section, Text } from '../ui';
import { ApplyStraightforward, SettleCounts } from './ApplyMany';
import { RecordRow } from './RecordRow';

const PAGE = 20;

/** Everything that waits for the user, with those that need a decision first. */
export function ReviewList() {
  const { t } = useTranslation();
  const wording = useWording();
  const navigation = useAppNavigation();
  const [shown, setShown] = useState(PAGE);
  const { data: all = [] } = useLocalQuery(['reviews'], ({ reviews }) => reviews.list());
  if (all.length === 0) return null;

  const easy = all.filter(({ straightforward }) => straightforward);
  const counts = all.filter(isDisputedCount);
  const inOrder = [...all.filter(({ straightforward }) => !straightforward), ...easy];
  return (
    <Section title={t('sync.toReview', { count: all.length })}>
      {easy.length > 0 && <ApplyStraightforward reviews={easy} />}
      {counts.length > 1 && <SettleCounts reviews={counts} />}
      {inOrder.slice(0, shown).map((review) => (
        <RecordRow
          key={review.entityId}
          record={review.subject}
          subtitle={wording.details(review.subject)}
          onPress={() => navigation.navigate('ReviewChanges', { entityId: review.entityId })}
        >
          <Text variant="captionStrong" color={review.straightforward ? 'ink' : 'warning'}>
            {whyInReview(review, wording.value)}
          </Text>
        </RecordRow>
      ))}
      {all.length > shown && (
        <Button variant="link" label={t('sync.showMore')} onPress={() => setShown(shown + PAGE)} />
      )}
    </Section>
  );
}
