import type { Listing } from '@stockbed/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { statusTones } from '../../constants';
import { Button, Section } from '../ui';
import { HistoryEntry } from './HistoryEntry';

const SHOWN_AT_FIRST = 5;

export function StatusHistory({ history }: { history: Listing['statusHistory'] }) {
  const { t } = useTranslation();
  const [limit, setLimit] = useState(SHOWN_AT_FIRST);
  return (
    <Section flat title={t('listing.statusHistory')}>
      {history
        .slice(-limit)
        .reverse()
        .map(({ status, at, reason }, index) => (
          <HistoryEntry
            key={index}
            tone={statusTones[status]}
            title={t(`listing.became.${status}`)}
            // The latest reason is highlighted at the top of the screen.
            detail={index > 0 ? reason : undefined}
            at={at}
          />
        ))}
      {history.length > limit && (
        <Button
          variant="link"
          label={t('listing.showEarlier')}
          onPress={() => setLimit(Infinity)}
        />
      )}
    </Section>
  );
}
