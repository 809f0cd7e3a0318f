import { listingIdOfLabel } from '@stockbed/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../context';
import { useListingActions } from '../../hooks/listings/useListingActions';
import { useWording } from '../../hooks/sync/useWording';
import { useLocalWrite } from '../../hooks/useLocalWrite';
import { useOneAtATime } from '../../hooks/useOneAtATime';
import type { LocalListing } from '../../services';
import { confirm, showMenu, showToast } from '../../stores/overlays';
import { buzz } from '../../utils/haptics';
import { RecordRow } from '../sync/RecordRow';
import { ListingPicker } from './ListingPicker';

/** A QR code can hold pages of text. */
const SHOWN_CHARACTERS = 60;
const shortened = (code: string) =>
  code.length > SHOWN_CHARACTERS ? `${code.slice(0, SHOWN_CHARACTERS)}…` : code;

interface Lookup {
  onFound(listing: LocalListing): unknown;
  /** Of several matches, only those that pass are offered, if any do. */
  isLikely?(listing: LocalListing): boolean;
}

/**
 * Leads from a code to one listing: it asks which of several, and offers to attach a code that
 * none has. Render `picker` anywhere in the screen.
 */
export function useCodeLookup({ onFound, isLikely = () => true }: Lookup) {
  const { t } = useTranslation();
  const services = useServices();
  const wording = useWording();
  const write = useLocalWrite();
  const { report } = useListingActions();
  const [unattached, setUnattached] = useState<string | null>(null);

  function chooseAmong(matches: LocalListing[]) {
    const offered = matches.some(isLikely) ? matches.filter(isLikely) : matches;
    if (offered.length === 1) return offered[0];
    return showMenu({
      title: t('field.scan.which'),
      items: offered.map((listing) => ({
        value: listing,
        label: listing.commonName,
        detail: `${wording.details(listing)} · ${t(`status.${listing.status}`)}`,
      })),
    });
  }

  async function offerToAttach(code: string) {
    if (listingIdOfLabel(code)) return showToast(t('field.scan.strayLabel'), { tone: 'danger' });
    const agreed = await confirm({
      title: t('field.scan.unknown'),
      message: t('field.scan.unknownMessage', { code: shortened(code) }),
      confirmLabel: t('field.scan.attach'),
    });
    if (agreed) setUnattached(code);
  }

  const lookUp = useOneAtATime(async (scanned: string) => {
    const code = scanned.trim();
    if (code === '' || unattached !== null) return;
    const matches = await services.listings.findByCode(code);
    buzz(matches.length > 0 ? 'accepted' : 'refused');
    if (matches.length === 0) return offerToAttach(code);
    const listing = await chooseAmong(matches);
    if (listing) await onFound(listing);
  });

  const attachTo = useOneAtATime(async (listing: LocalListing) => {
    const mayReplace =
      listing.barcode === null ||
      (await confirm({
        title: t('field.scan.replaceTitle'),
        message: t('field.scan.replaceMessage', { code: shortened(listing.barcode) }),
        confirmLabel: t('field.scan.replace'),
      }));
    if (!mayReplace) return;
    const saved = await write(({ listings }) => listings.update(listing, { barcode: unattached }));
    if (!saved.ok) return;
    setUnattached(null);
    report(saved.value, t('field.scan.attached'));
    await onFound(listing);
  });

  const picker = unattached !== null && (
    <ListingPicker
      title={t('field.scan.attach')}
      subtitle={shortened(unattached)}
      filter={{}}
      sort="name"
      renderRow={(listing) => (
        <RecordRow
          record={listing}
          subtitle={wording.details(listing)}
          onPress={() => attachTo(listing)}
        />
      )}
      onClose={() => setUnattached(null)}
    />
  );

  return { lookUp, picker };
}
