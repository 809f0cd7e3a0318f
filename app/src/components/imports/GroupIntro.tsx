import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants';
import type { Decide } from '../../hooks/imports/useImportPlan';
import type { Decisions, PlanGroup, PlanGroups, PlanItem } from '../../services/imports/types';
import { Chip, Text } from '../ui';

const forLines = <const Answer,>(items: { line: { key: string } }[], answer: Answer) =>
  Object.fromEntries(items.map(({ line }) => [line.key, answer]));

const forListings = <const Answer,>(items: { listing: { id: string } }[], answer: Answer) =>
  Object.fromEntries(items.map(({ listing }) => [listing.id, answer]));

const canMerge = ({ differences }: PlanItem<'clash'>) => differences.some(({ merge }) => merge);

const BULK_ANSWERS = [
  {
    group: 'unsure',
    name: 'addRest',
    of: ({ unsure }) => ({
      matches: forLines(
        unsure.filter(({ answer }) => !answer),
        'new',
      ),
    }),
  },
  { group: 'clash', name: 'keepApp', of: ({ clash }) => ({ clashes: forLines(clash, 'app') }) },
  { group: 'clash', name: 'useFile', of: ({ clash }) => ({ clashes: forLines(clash, 'file') }) },
  {
    group: 'clash',
    name: 'both',
    of: ({ clash }) => ({ clashes: forLines(clash.filter(canMerge), 'both') }),
  },
  { group: 'new', name: 'addAll', of: (groups) => ({ additions: forLines(groups.new, true) }) },
  { group: 'new', name: 'addNone', of: (groups) => ({ additions: forLines(groups.new, false) }) },
  {
    group: 'absent',
    name: 'keep',
    of: ({ absent }) => ({ absences: forListings(absent, 'keep') }),
  },
  {
    group: 'absent',
    name: 'zero',
    of: ({ absent }) => ({ absences: forListings(absent, 'zero') }),
  },
  {
    group: 'absent',
    name: 'takeDown',
    of: ({ absent }) => ({ absences: forListings(absent, 'takeDown') }),
  },
  { group: 'relist', name: 'relist', of: ({ relist }) => ({ relists: forListings(relist, true) }) },
] as const satisfies {
  group: PlanGroup;
  name: string;
  of(groups: PlanGroups): Partial<Decisions>;
}[];

interface GroupIntroProps {
  group: PlanGroup;
  groups: PlanGroups;
  decide: Decide;
}

/** What a group's rows mean, and the answers that can be given to all of them at once. */
export function GroupIntro({ group, groups, decide }: GroupIntroProps) {
  const { t } = useTranslation();
  const answers = BULK_ANSWERS.filter(
    (each) =>
      each.group === group &&
      groups[group].length > 1 &&
      (each.name !== 'both' || groups.clash.some(canMerge)),
  );
  return (
    <View style={styles.intro}>
      <Text variant="caption" color="muted">
        {t(`imports.groupHint.${group}`)}
      </Text>
      <View style={styles.answers}>
        {answers.map(({ name, of }) => (
          <Chip
            key={name}
            icon="checkmark-done"
            label={t(`imports.all.${name}`)}
            onPress={() => decide(of(groups))}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  intro: { paddingVertical: spacing.sm },
  answers: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});
