import { deleteListing, deleteSite, statusAfter, type Refusal } from '@stockbed/domain';
import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ChangedElsewhere } from '../../components/sync/ChangedElsewhere';
import { FieldChoices } from '../../components/sync/FieldChoices';
import { RecordValues, ReviewSummary } from '../../components/sync/ReviewSummary';
import {
  Banner,
  Button,
  ButtonRow,
  CheckboxRow,
  EmptyState,
  Loaded,
  Row,
  Screen,
  Section,
  StackHeader,
} from '../../components/ui';
import { useReviewActions } from '../../hooks/sync/useReviewActions';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useLocalQuery } from '../../hooks/useLocalQuery';
import type { ScreenProps } from '../../navigation/types';
import type { Review, Services } from '../../services';
import { isListing } from '../../services/outbox/view';
import type { FieldChoice } from '../../services/reviews/fieldChoices';
import type { Decision } from '../../services/reviews/resolve';
import { refusalMessage } from '../../utils/messages';
import { actionName, refusalReason } from '../../utils/reviewWording';
import { activeAt } from '../../utils/sites';

interface OpenReview {
  review: Review;
  /** What rules out the deletion that the user had asked for. */
  obstacle: Refusal | null;
}

async function readReview({ reviews, listings }: Services, id: string): Promise<OpenReview | null> {
  const review = await reviews.get(id);
  if (review?.intent !== 'delete') return review && { review, obstacle: null };
  const ruling = isListing(review.subject)
    ? deleteListing(review.subject)
    : deleteSite(await listings.count(activeAt(review.subject)));
  return { review, obstacle: ruling.ok ? null : ruling.refusal };
}

const isAlreadyDone = ({ subject, action }: Review) =>
  action &&
  action.name !== 'makePrimary' &&
  isListing(subject) &&
  subject.status === statusAfter(action.name);

export function ReviewChangesScreen({ route, navigation }: ScreenProps<'ReviewChanges'>) {
  const { t } = useTranslation();
  const { entityId } = route.params;
  const query = useLocalQuery(['review', entityId], (services) => readReview(services, entityId));
  const header = <StackHeader title={t('syncState.conflict')} />;

  // Choices start afresh when a sync changes what there is to choose between.
  if (query.data)
    return <ReviewForm key={query.data.review.stamp} {...query.data} header={header} />;
  return (
    <Screen header={header}>
      <Loaded query={query}>
        {() => (
          <EmptyState
            icon="checkmark-circle-outline"
            title={t('sync.settled')}
            action={{ label: t('common.done'), onPress: navigation.goBack }}
          />
        )}
      </Loaded>
    </Screen>
  );
}

function ReviewForm({ review, obstacle, header }: OpenReview & { header: ReactNode }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [sides, setSides] = useState<NonNullable<Decision['sides']>>({});
  const [skipAction, setSkipAction] = useState(false);
  const [triedToApply, setTriedToApply] = useState(false);
  const { apply, discard, openEditor } = useReviewActions(review, { sides, skipAction });
  const { subject, cause, intent, action } = review;
  const choices = [...review.choices].sort((a, b) => Number(b.overlaps) - Number(a.overlaps));

  const sideOf = ({ field, suggested }: FieldChoice) => sides[field] ?? suggested;
  const undecided = choices.find((choice) => !sideOf(choice));
  const undecidedField = useRef<{ focus(): void }>(null);
  const needsMending = (cause === 'refused' || cause === 'photoLost') && intent !== 'delete';

  function ifDecided(proceed: () => unknown) {
    setTriedToApply(true);
    if (undecided) undecidedField.current?.focus();
    else proceed();
  }

  const footer = (
    <ButtonRow>
      <Button variant="secondary" label={t('sync.discard')} onPress={discard} />
      <Button
        variant={intent === 'delete' ? 'destructive' : 'primary'}
        label={t(`sync.apply.${intent}`)}
        disabled={obstacle !== null}
        onPress={() => ifDecided(apply)}
      />
    </ButtonRow>
  );

  return (
    <Screen padded header={header} footer={footer}>
      <ReviewSummary review={review} />
      {obstacle && (
        <Banner
          tone="warning"
          title={refusalMessage(obstacle)}
          onPress={
            isListing(subject)
              ? undefined
              : () => navigation.navigate('SelectListings', { filter: activeAt(subject) })
          }
        />
      )}
      {needsMending && cause === 'refused' && (
        <Banner tone="danger" message={refusalReason(review)} />
      )}
      {needsMending && isListing(subject) && (
        <Button
          variant="secondary"
          icon="create-outline"
          label={t('sync.openEditor')}
          onPress={() => ifDecided(openEditor)}
        />
      )}
      {choices.map((choice) => (
        <FieldChoices
          key={choice.field}
          ref={choice === undecided ? undecidedField : undefined}
          review={review}
          field={choice.field}
          chosen={sideOf(choice)}
          error={triedToApply && !sideOf(choice) ? t('sync.chooseOne') : undefined}
          onChoose={(side) => setSides({ ...sides, [choice.field]: side })}
        />
      ))}
      {choices.some(({ field, overlaps }) => field === 'quantity' && overlaps) && (
        <ChangedElsewhere review={review} />
      )}
      {action && intent !== 'delete' && (
        <Section title={t('sync.alsoAsked')}>
          {action.possible ? (
            <CheckboxRow
              title={actionName(action.name)}
              checked={!skipAction}
              onPress={() => setSkipAction(!skipAction)}
            />
          ) : (
            <Row
              icon="remove-circle-outline"
              iconColor="muted"
              title={actionName(action.name)}
              subtitle={t(isAlreadyDone(review) ? 'sync.alreadyDone' : 'sync.noLongerPossible')}
            />
          )}
        </Section>
      )}
      {intent === 'recreate' && <RecordValues title={t('sync.yourVersion')} values={review.mine} />}
      {intent === 'delete' && <RecordValues title={t('sync.currentVersion')} values={subject} />}
    </Screen>
  );
}
