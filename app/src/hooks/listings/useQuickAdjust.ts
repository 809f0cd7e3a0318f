import {
  differIn,
  hasProblems,
  type ListingEdit,
  type ListingFields,
  type Problems,
} from '@stockbed/domain';
import { useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { LocalListing } from '../../services';
import { quickAdjust } from '../../services/field/quickAdjust';
import { editOf, type Adjustment } from '../../utils/listings/adjustment';
import { useLocalWrite } from '../useLocalWrite';
import { useOneAtATime } from '../useOneAtATime';
import { useListingActions } from './useListingActions';
import { updateListingRow } from './useListingWindow';

/** A box that holds no number must not erase what a draft has. */
const unreadable = ({ amount, cents }: Adjustment): Problems => ({
  ...(amount === null && { quantity: 'not_whole_number' }),
  ...(cents === null && { unitPrice: 'not_a_price' }),
});

export function useQuickAdjust(seen: LocalListing, onSaved: () => void) {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const write = useLocalWrite();
  const { report, offerTakeDown } = useListingActions();
  const [adjustment, setAdjustment] = useState<Adjustment>({ mode: 'set' });
  const [problems, setProblems] = useState<Problems>({});
  const edit = editOf(seen, adjustment);

  async function undo(saved: LocalListing, back: ListingEdit) {
    const result = await write(({ listings }) => listings.update(saved, back));
    if (result.ok) report(result.value, t('listing.adjust.undone'));
  }

  function messageFor({ commonName: name, quantity }: LocalListing) {
    return quantity === seen.quantity
      ? t('listing.adjust.priceSaved')
      : t('listing.adjust.saved', { name, quantity });
  }

  async function saveAdjustment() {
    if (hasProblems(unreadable(adjustment))) return setProblems(unreadable(adjustment));
    if (!differIn<ListingFields>(seen, { ...seen, ...edit }, ['quantity', 'unitPrice'])) {
      return onSaved();
    }
    const result = await write((services) => quickAdjust(services, seen, edit), {
      onProblems: setProblems,
    });
    if (!result.ok) return;
    onSaved();
    const { saved, back } = result.value;
    if (!saved) return;
    updateListingRow(queryClient, saved);
    report(saved, messageFor(saved), back && (() => undo(saved, back)));
    await offerTakeDown(seen, saved);
  }

  function change(next: Adjustment) {
    setAdjustment(next);
    setProblems({});
  }

  return { adjustment, edit, problems, change, save: useOneAtATime(saveAdjustment) };
}
