import type { Problems } from '@stockbed/domain';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../context';
import type { Review } from '../../services';
import { chosenEdit, type Decision } from '../../services/reviews/resolve';
import { confirm, showToast } from '../../stores/overlays';
import { refusalMessage } from '../../utils/messages';
import { useAppNavigation } from '../useAppNavigation';
import { useLocalWrite } from '../useLocalWrite';
import { useOneAtATime } from '../useOneAtATime';

/** The ways out of a review, each with its question, its message and where it leads. */
export function useReviewActions(review: Review, decision: Decision) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { listings } = useServices();
  const write = useLocalWrite();
  const { entity, entityId, intent } = review;

  /** The detail of a listing that is gone is nothing to return to. */
  function leave({ gone }: { gone: boolean }) {
    const cameFromDetail = navigation.getState().routes.at(-2)?.name === 'ListingDetail';
    navigation.pop(gone && cameFromDetail ? 2 : 1);
  }

  function openEditor() {
    const edit = chosenEdit(review, decision);
    const chosen = intent === 'edit' && edit.ok ? edit.value : undefined;
    navigation.replace('ListingEditor', { id: entityId, fromReview: true, chosen });
  }

  async function offerEditor(problems: Problems) {
    const agreed = await confirm({
      title: t('sync.cannotApply'),
      message: refusalMessage({ code: 'invalid', problems }),
      confirmLabel: t('sync.openEditor'),
    });
    if (agreed) openEditor();
  }

  async function showNewListing(id: string) {
    const meantToSubmit = review.action?.name === 'submit' && !decision.skipAction;
    if (meantToSubmit && (await listings.get(id))?.status === 'draft') {
      showToast(t('sync.savedAsDraft'), { tone: 'info' });
    }
    navigation.popTo('ListingDetail', { id });
  }

  const apply = useOneAtATime(async () => {
    const result = await write(({ reviews }) => reviews.apply(review, decision), {
      onProblems: entity === 'listing' ? offerEditor : undefined,
    });
    if (!result.ok) return;
    if (result.value === null) return showToast(t('sync.movedOn'), { tone: 'info' });

    showToast(t(`sync.applied.${intent}`));
    if (entity === 'listing' && intent === 'recreate') await showNewListing(result.value);
    else leave({ gone: intent === 'delete' });
  });

  const discard = useOneAtATime(async () => {
    const agreed = await confirm({
      title: t('sync.discardTitle'),
      message: t('sync.discardMessage'),
      confirmLabel: t('form.discard'),
      destructive: true,
    });
    if (!agreed || !(await write(({ reviews }) => reviews.discard(review))).ok) return;
    showToast(t('sync.discarded'));
    leave({ gone: intent === 'recreate' });
  });

  return { apply, discard, openEditor };
}
