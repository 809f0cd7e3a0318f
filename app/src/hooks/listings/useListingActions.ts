import {
  isSoldOut,
  LISTING_FIELDS,
  type Listing,
  type ListingAction,
  type Problems,
} from '@stockbed/domain';
import { useTranslation } from 'react-i18next';
import type { LocalListing } from '../../services';
import { confirm, showToast } from '../../stores/overlays';
import { problemMessage } from '../../utils/messages';
import { useAppNavigation } from '../useAppNavigation';
import { useLocalWrite } from '../useLocalWrite';

/** What can be done to a saved listing, with the questions and messages that go with it. */
export function useListingActions() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const write = useLocalWrite();

  /** Shows `message`, unless the change waits for the user's review instead of taking effect. */
  function report(saved: LocalListing | null, message: string, onUndo?: () => void) {
    if (saved?.syncState !== 'conflict') {
      showToast(message, { action: onUndo && { label: t('common.undo'), onPress: onUndo } });
      return;
    }
    const review = () => navigation.navigate('ReviewChanges', { entityId: saved.id });
    showToast(t('listing.keptForReview'), {
      tone: 'info',
      action: { label: t('listing.review'), onPress: review },
    });
  }

  async function offerToComplete({ id }: Listing, { photos, ...others }: Problems) {
    const blanks = LISTING_FIELDS.filter((field) => field in others);
    const fields = blanks.map((field) => t(`label.${field}`).toLowerCase()).join(', ');
    const steps = [
      photos && problemMessage('photos', photos),
      fields && t('listing.fillIn', { fields }),
    ];
    const wantsToEdit = await confirm({
      title: t('listing.incomplete'),
      message: steps.filter(Boolean).join('\n'),
      confirmLabel: t('listing.completeIt'),
    });
    if (wantsToEdit) navigation.navigate('ListingEditor', { id });
  }

  async function act(listing: Listing, action: ListingAction) {
    const result = await write(({ listings }) => listings.update(listing, { action }), {
      onProblems: (problems) => offerToComplete(listing, problems),
    });
    if (result.ok) report(result.value, t(`listing.done.${action}`));
  }

  /** Asks only when this very change sold the listing out. */
  async function offerTakeDown(before: Listing | null, saved: LocalListing | null) {
    if (!saved || saved.syncState === 'conflict' || before?.quantity === 0) return;
    if (!isSoldOut(saved)) return;
    const agreed = await confirm({
      title: t('listing.takeDownNow'),
      message: t('listing.soldOutMessage'),
      confirmLabel: t('action.takeDown'),
      cancelLabel: t('listing.keepListed'),
    });
    if (agreed) await act(saved, 'takeDown');
  }

  /** Says whether the listing is gone. */
  async function remove(listing: Listing) {
    const agreed = await confirm({
      title: t('listing.deleteTitle'),
      message: t('listing.deleteMessage', { name: listing.commonName }),
      confirmLabel: t('common.delete'),
      destructive: true,
    });
    if (!agreed) return false;
    const result = await write(({ listings }) => listings.delete(listing));
    if (result.ok) report(result.value, t('listing.done.delete'));
    return result.ok && result.value === null;
  }

  return { report, act, offerTakeDown, remove };
}
