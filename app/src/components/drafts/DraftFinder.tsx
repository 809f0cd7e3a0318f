import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWording } from '../../hooks/sync/useWording';
import { ListingPicker } from '../scan/ListingPicker';
import { RecordRow } from '../sync/RecordRow';
import { IconButton } from '../ui';

/** Goes to any draft of the round: the one just skipped, or the plant that the grower stands by. */
export function DraftFinder({ ids, onPick }: { ids: string[]; onPick(id: string): void }) {
  const { t } = useTranslation();
  const wording = useWording();
  const [isOpen, setIsOpen] = useState(false);
  const title = t('inventory.drafts.find');

  function pick(id: string) {
    setIsOpen(false);
    onPick(id);
  }

  return (
    <>
      <IconButton icon="list" variant="onAccent" label={title} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <ListingPicker
          title={title}
          subtitle={t('inventory.drafts.findHint')}
          filter={{ ids, statuses: ['draft'] }}
          sort="bed"
          renderRow={(draft) => (
            <RecordRow
              record={draft}
              subtitle={wording.details(draft)}
              onPress={() => pick(draft.id)}
            />
          )}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
