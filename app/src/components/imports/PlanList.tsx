import { FlashList } from '@shopify/flash-list';
import { useState, type ComponentType, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants';
import type { Decide } from '../../hooks/imports/useImportPlan';
import { usePlanWording } from '../../hooks/imports/usePlanWording';
import type { PlanGroup, PlanGroups } from '../../services/imports/types';
import { Divider } from '../ui';
import { GroupIntro } from './GroupIntro';
import { GroupTiles } from './GroupTiles';
import type { PlanItemProps } from './PlanRow';
import { AbsentRow, ClashRow, NewRow, RelistRow, UnsureRow } from './QuestionRows';
import { ChangedRow, ProblemRow, SkippedRow, UnchangedRow } from './ReportRows';

/** What needs the user comes first. */
const ORDER: PlanGroup[] = [
  'unsure',
  'clash',
  'changed',
  'new',
  'absent',
  'relist',
  'problem',
  'unchanged',
  'skipped',
];

const ROWS: { [Group in PlanGroup]: ComponentType<PlanItemProps<Group>> } = {
  unsure: UnsureRow,
  clash: ClashRow,
  changed: ChangedRow,
  new: NewRow,
  absent: AbsentRow,
  relist: RelistRow,
  problem: ProblemRow,
  unchanged: UnchangedRow,
  skipped: SkippedRow,
};

function GroupRow<Group extends PlanGroup>({
  group,
  row,
}: {
  group: Group;
  row: PlanItemProps<Group>;
}) {
  const ItemRow: ComponentType<PlanItemProps<Group>> = ROWS[group];
  return <ItemRow {...row} />;
}

interface PlanListProps {
  groups: PlanGroups;
  decide: Decide;
  /** Stands above the list and scrolls with it. */
  children: ReactNode;
}

export function PlanList({ groups, decide, children }: PlanListProps) {
  const wording = usePlanWording();
  const filled = ORDER.filter((each) => groups[each].length > 0);
  const [chosen, setChosen] = useState<PlanGroup>();
  const group = filled.find((each) => each === chosen) ?? filled[0] ?? 'skipped';
  const items: PlanItemProps<PlanGroup>['item'][] = groups[group];

  return (
    <FlashList
      data={items}
      extraData={wording}
      getItemType={() => group}
      maintainVisibleContentPosition={{ disabled: true }}
      renderItem={({ item }) => <GroupRow group={group} row={{ item, wording, decide }} />}
      ItemSeparatorComponent={Divider}
      ListHeaderComponent={
        <View style={styles.header}>
          {children}
          <GroupTiles groups={groups} offered={filled} value={group} onChange={setChosen} />
          <GroupIntro group={group} groups={groups} decide={decide} />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.md, paddingTop: spacing.xs },
});
