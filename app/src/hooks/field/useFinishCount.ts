import type { Listing } from '@stockbed/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { ListingChange } from '../../services';
import { finishCount } from '../../services/field/count';
import { confirm, showToast } from '../../stores/overlays';
import { useFormat } from '../useFormat';
import { useLocalWrite } from '../useLocalWrite';
import { useOneAtATime } from '../useOneAtATime';
import { useReportSaved } from './useReportSaved';

const NAMED = 3;

/** Saves or discards the count, and calls `leave` once it is gone. */
export function useFinishCount(leave: () => void) {
  const { t } = useTranslation();
  const format = useFormat();
  const report = useReportSaved();
  const write = useLocalWrite();
  const [progress, setProgress] = useState<number | null>(null);

  async function offerTakeDown(soldOut: Listing[]) {
    const count = soldOut.length;
    const names = soldOut
      .slice(0, NAMED)
      .map((listing) => `${listing.commonName} (${format.size(listing)})`);
    if (count > NAMED) names.push('…');
    const agreed = await confirm({
      title: t('listing.takeDownNow'),
      message: t('field.count.soldOut', { count, names: names.join(', ') }),
      confirmLabel: t('action.takeDown'),
      cancelLabel: t('listing.keepListed'),
    });
    if (!agreed) return;
    const { ok } = await write(({ listings }) =>
      listings.write(
        soldOut.map((seen) => ({ kind: 'update', seen, edit: { action: 'takeDown' } })),
      ),
    );
    if (ok) showToast(t('field.count.takenDown', { count }));
  }

  const save = useOneAtATime(async (changes: ListingChange[]) => {
    setProgress(0);
    const result = await write((services) => finishCount(services, changes, setProgress));
    if (!result.ok) return setProgress(null);

    const { saved, soldOut } = result.value;
    leave();
    report(saved, t('field.count.saved'));
    if (soldOut.length > 0) await offerTakeDown(soldOut);
  });

  const discard = useOneAtATime(async (lines: number) => {
    const agreed =
      lines === 0 ||
      (await confirm({
        title: t('field.count.discardTitle'),
        message: t('field.count.discardMessage', { count: lines }),
        confirmLabel: t('form.discard'),
        destructive: true,
      }));
    if (agreed && (await write((services) => finishCount(services, []))).ok) leave();
  });

  return { save, discard, progress };
}
