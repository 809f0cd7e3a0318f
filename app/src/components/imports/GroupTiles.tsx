import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, radius, sizes, spacing } from '../../constants';
import { useFormat } from '../../hooks/useFormat';
import type { PlanGroup, PlanGroups } from '../../services/imports/types';
import { Text, Touchable } from '../ui';

const NEED_A_LOOK: PlanGroup[] = ['unsure', 'clash', 'problem'];

interface GroupTilesProps {
  groups: PlanGroups;
  offered: PlanGroup[];
  value: PlanGroup;
  onChange(group: PlanGroup): void;
}

/** The whole import at a glance. A tap on a figure lists the lines behind it. */
export function GroupTiles({ groups, offered, value, onChange }: GroupTilesProps) {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <View role="radiogroup" aria-label={t('imports.show')} style={styles.tiles}>
      {offered.map((group) => {
        const name = t(`imports.group.${group}`);
        const total = format.number(groups[group].length);
        const color = NEED_A_LOOK.includes(group) ? 'warning' : 'ink';
        return (
          <Touchable
            key={group}
            role="radio"
            aria-checked={group === value}
            aria-label={`${name} · ${total}`}
            onPress={() => onChange(group)}
            style={[styles.tile, group === value && styles.chosen]}
          >
            <Text variant="bodyStrong" color={color} tabular>
              {total}
            </Text>
            <Text variant="badge" color={color}>
              {name}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs, paddingTop: spacing.sm },
  tile: {
    flexGrow: 1,
    minWidth: '22%',
    minHeight: sizes.touch,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.xs,
    borderWidth: 2,
    borderRadius: radius.control,
    borderColor: colors.surface,
    backgroundColor: colors.surface,
  },
  chosen: { borderColor: colors.accent, backgroundColor: colors.tint },
});
