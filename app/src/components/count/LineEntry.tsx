import { FIELD_LIMITS, type Listing } from '@stockbed/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { sizes, spacing } from '../../constants';
import { useWording } from '../../hooks/sync/useWording';
import { useFormat } from '../../hooks/useFormat';
import { lineOf, shortfallOf, standingOf, type CountLine } from '../../services/field/countLine';
import { countedOf, openTally, press, turnTo, type TallyKey } from '../../services/field/tally';
import { buzz } from '../../utils/haptics';
import { Button, Text } from '../ui';
import { Equation } from './Equation';
import { Keypad } from './Keypad';

interface LineEntryProps {
  listing: Listing;
  line: CountLine | undefined;
  /** Called at every key, so that a killed app loses not even a digit. */
  onRecord(line: CountLine | null): void;
  onDone(): void;
}

/** Takes the count of one listing. Give it a new `key` for the next. */
export function LineEntry({ listing, line, onRecord, onDone }: LineEntryProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const wording = useWording();
  const [tally, setTally] = useState(() =>
    openTally(line?.counted ?? null, (line ?? listing).reserved ?? 0),
  );
  const [firstCount] = useState(line?.counted);
  const [tooMany, setTooMany] = useState(false);
  const counted = countedOf(tally);
  const before = standingOf(listing);
  const shortfall = counted === null ? 0 : shortfallOf({ counted, reserved: tally.reserved });

  function type(key: TallyKey) {
    const next = press(tally, key);
    buzz(next ? 'key' : 'refused');
    setTooMany(!next);
    if (!next) return;
    setTally(next);
    const figure = countedOf(next);
    onRecord(figure === null ? null : lineOf(listing, figure, next.reserved));
  }

  function confirm() {
    const figure = counted ?? before;
    // Merely passing a counted line again must not make it look newer than a sale since.
    const isKept =
      figure === null || (figure === line?.counted && tally.reserved === line.reserved);
    buzz('key');
    if (!isKept) onRecord(lineOf(listing, figure, tally.reserved));
    onDone();
  }

  function warning() {
    if (tooMany) return t('problem.out_of_range', FIELD_LIMITS.quantity);
    // A plant that stands in two places is scanned twice, and the second figure is not its total.
    if (firstCount !== undefined && counted !== firstCount && tally.earlier === null) {
      return t('field.count.replaces', { firstCount });
    }
    return shortfall > 0 ? t('field.count.shortfall', { count: shortfall }) : null;
  }

  function remark() {
    if (tally.earlier !== null) {
      return `${format.number(tally.earlier)} + ${tally.typed === null ? '…' : format.number(tally.typed)}`;
    }
    if (before === null) return t('field.count.neverCounted');
    const change =
      counted === null || counted === before ? '' : ` (${wording.signed(counted - before)})`;
    return t('field.count.before', { before }) + change;
  }

  const confirmsRecord = counted === null && before !== null;
  return (
    <>
      <Equation tally={tally} onTurnTo={(field) => setTally(turnTo(tally, field))} />
      <Text variant="calloutStrong" color={warning() ? 'warning' : 'ink'} align="center" tabular>
        {warning() ?? remark()}
      </Text>
      <Keypad onPress={type} />
      <Button
        icon={confirmsRecord ? 'checkmark' : 'arrow-forward'}
        label={t(confirmsRecord ? 'field.count.same' : 'field.count.next')}
        onPress={confirm}
        style={styles.confirm}
      />
    </>
  );
}

const styles = StyleSheet.create({
  confirm: { minHeight: sizes.touch + spacing.sm },
});
