import { canAct } from '@stockbed/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants';
import { ABSENCE_ANSWERS, type ClashAnswer } from '../../services/imports/types';
import { Chip, ChipChoice, RadioRow, StatusChip, Text } from '../ui';
import { PlanRow, type PlanItemProps } from './PlanRow';

export function UnsureRow({ item, wording, decide }: PlanItemProps<'unsure'>) {
  const { t } = useTranslation();
  const { line, candidates, answer } = item;
  const question = t(candidates.length > 0 ? 'imports.whichListing' : 'imports.repeatedLine');
  const choose = (choice: string) => decide({ matches: { [line.key]: choice } });

  return (
    <PlanRow of={line} wording={wording}>
      <Text variant="callout">
        {[wording.stock(line.fields), line.fields.notes].filter(Boolean).join('\n')}
      </Text>
      <Text variant="calloutStrong" color="warning">
        {question}
      </Text>
      <View role="radiogroup" aria-label={question} style={styles.edgeToEdge}>
        {candidates.map((listing) => (
          <RadioRow
            key={listing.id}
            title={listing.commonName}
            subtitle={[
              wording.identity(listing, listing.locationId),
              wording.stock(listing),
              listing.notes,
            ]
              .filter(Boolean)
              .join('\n')}
            trailing={<StatusChip status={listing.status} />}
            checked={answer === listing.id}
            onPress={() => choose(listing.id)}
          />
        ))}
        <RadioRow
          title={t('imports.addAsNew')}
          checked={answer === 'new'}
          onPress={() => choose('new')}
        />
        <RadioRow
          title={t('imports.leaveOut')}
          checked={answer === 'out'}
          onPress={() => choose('out')}
        />
      </View>
    </PlanRow>
  );
}

export function ClashRow({ item, wording, decide }: PlanItemProps<'clash'>) {
  const { t } = useTranslation();
  const { line, listing, differences, answer } = item;
  const merge = differences.find((difference) => difference.merge)?.merge;
  const options: ClashAnswer[] = merge ? ['app', 'file', 'both'] : ['app', 'file'];

  return (
    <PlanRow of={listing} wording={wording}>
      {differences.map(({ field, inApp, inFile, merge: own }) => (
        <Text key={field} variant="callout">
          {t(own ? 'imports.clash.sinceLast' : 'imports.clash.values', {
            field: t(`label.${field}`),
            inApp: wording.value(field, inApp),
            inFile: wording.value(field, inFile),
            was: own?.was,
          })}
        </Text>
      ))}
      <ChipChoice
        label={listing.commonName}
        options={options}
        labelOf={(option) => t(`imports.clash.${option}`, { ...merge })}
        value={answer}
        onChange={(choice) => decide({ clashes: { [line.key]: choice } })}
      />
    </PlanRow>
  );
}

export function AbsentRow({
  item: { listing, isBlank, answer },
  wording,
  decide,
}: PlanItemProps<'absent'>) {
  const { t } = useTranslation();
  const possible = ABSENCE_ANSWERS.filter(
    (each) => each !== 'takeDown' || canAct(listing.status, each),
  );
  return (
    <PlanRow of={listing} wording={wording}>
      <Text variant="callout">
        {`${t(isBlank ? 'imports.blankInFile' : 'imports.notInFile')} · ${wording.stock({ quantity: listing.quantity })}`}
      </Text>
      <ChipChoice
        label={listing.commonName}
        options={possible}
        labelOf={(option) => t(`imports.absence.${option}`)}
        value={answer}
        onChange={(choice) => decide({ absences: { [listing.id]: choice } })}
      />
    </PlanRow>
  );
}

interface TickProps {
  text: string;
  label: string;
  name?: string;
  checked: boolean;
  onPress(): void;
}

function Tick({ text, label, name, checked, onPress }: TickProps) {
  return (
    <View style={styles.tick}>
      <Text variant="callout" tabular style={styles.grow}>
        {text}
      </Text>
      <Chip
        role="checkbox"
        label={label}
        accessibilityLabel={`${label}: ${name}`}
        selected={checked}
        onPress={onPress}
      />
    </View>
  );
}

export function NewRow({ item: { line, isAdded }, wording, decide }: PlanItemProps<'new'>) {
  const { t } = useTranslation();
  return (
    <PlanRow of={line} wording={wording}>
      <Tick
        text={wording.stock(line.fields)}
        label={t('imports.add')}
        name={line.fields.commonName}
        checked={isAdded}
        onPress={() => decide({ additions: { [line.key]: !isAdded } })}
      />
    </PlanRow>
  );
}

export function RelistRow({
  item: { listing, quantity, answer },
  wording,
  decide,
}: PlanItemProps<'relist'>) {
  const { t } = useTranslation();
  return (
    <PlanRow of={listing} wording={wording}>
      <Tick
        text={wording.stock({ quantity })}
        label={t('action.relist')}
        name={listing.commonName}
        checked={answer}
        onPress={() => decide({ relists: { [listing.id]: !answer } })}
      />
    </PlanRow>
  );
}

const styles = StyleSheet.create({
  edgeToEdge: { marginHorizontal: -spacing.md },
  tick: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginVertical: -spacing.sm,
  },
  grow: { flex: 1 },
});
