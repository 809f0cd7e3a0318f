import type { StockEvent } from '@stockbed/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { spacing } from '../../constants';
import { useStockHistory } from '../../hooks/listings/useStockHistory';
import { useSiteNames } from '../../hooks/locations/useSiteNames';
import { useFormat } from '../../hooks/useFormat';
import type { LocalListing } from '../../services';
import { Button, LoadingState, Section, Text } from '../ui';
import { HistoryEntry } from './HistoryEntry';
import { StockChart } from './StockChart';

const SHOWN_AT_FIRST = 5;
const SHOWN_PER_TAP = 20;

export function StockHistory({ listing }: { listing: LocalListing }) {
  const { t } = useTranslation();
  const { events, shortfall, hasEarlier, loadEarlier, retry } = useStockHistory(listing);
  const [limit, setLimit] = useState(SHOWN_AT_FIRST);
  const known = events ?? [];
  const note = shortfall ?? (events?.length === 0 ? 'none' : null);

  function showEarlier() {
    setLimit(limit + SHOWN_PER_TAP);
    if (hasEarlier && limit + SHOWN_PER_TAP > known.length) void loadEarlier();
  }

  return (
    <Section flat title={t('listing.history.title')}>
      {events && <StockChart events={events} />}
      {!events && !shortfall && <LoadingState />}
      {known.slice(0, limit).map((event) => (
        <StockEntry key={event.version} event={event} />
      ))}
      {(known.length > limit || hasEarlier) && (
        <Button variant="link" label={t('listing.showEarlier')} onPress={showEarlier} />
      )}
      {note && (
        <Text variant="caption" color="muted" style={styles.note}>
          {note === 'offline' && !events
            ? t('listing.history.neverLoaded')
            : t(`listing.history.notes.${note}`)}
        </Text>
      )}
      {shortfall === 'failed' && (
        <Button variant="link" label={t('common.retry')} onPress={retry} />
      )}
    </Section>
  );
}

export function StockEntry({ event }: { event: StockEvent }) {
  const { t } = useTranslation();
  const format = useFormat();
  const siteNames = useSiteNames();

  function line<Value>(
    label: string,
    change: { from: Value | null; to: Value | null } | undefined,
    word: (value: Value) => string,
  ) {
    if (!change) return [];
    const from = change.from === null ? '' : `${word(change.from)} → `;
    return [`${label}: ${from}${change.to === null ? t('listing.notSet') : word(change.to)}`];
  }

  const lines = [
    ...line(t('label.quantity'), event.quantity, format.number),
    ...line(t('label.unitPrice'), event.unitPrice, format.money),
    ...line(
      t('label.locationId'),
      event.locationId,
      (id) => siteNames[id] ?? t('listing.history.formerSite'),
    ),
  ];
  const reason = event.reason && t(`stockReason.${event.reason}`);
  return (
    <HistoryEntry
      title={lines.join('\n')}
      detail={[reason, event.accountName].filter(Boolean).join(' · ')}
      at={event.at}
    />
  );
}

const styles = StyleSheet.create({
  note: { padding: spacing.md },
});
