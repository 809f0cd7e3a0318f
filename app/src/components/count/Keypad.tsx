import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, radius, sizes, spacing } from '../../constants';
import type { TallyKey } from '../../services/field/tally';
import { Icon, Text, Touchable } from '../ui';

const ROWS: TallyKey[][] = [
  [1, 2, 3],
  [4, 5, 6],
  [7, 8, 9],
  ['add', 0, 'erase'],
];

/** Takes what height the screen has left, since it is pressed in gloves. */
export function Keypad({ onPress }: { onPress(key: TallyKey): void }) {
  const { t } = useTranslation();
  return (
    <View style={styles.keypad}>
      {ROWS.map((keys) => (
        <View key={keys.join()} style={styles.row}>
          {keys.map((key) => (
            <Touchable
              key={key}
              aria-label={typeof key === 'number' ? undefined : t(`field.count.key.${key}`)}
              onPress={() => onPress(key)}
              style={[styles.key, typeof key !== 'number' && styles.tool]}
            >
              {key === 'add' && (
                <Text variant="captionStrong" color="accent" align="center">
                  + {t('field.count.key.add')}
                </Text>
              )}
              {key === 'erase' && <Icon name="backspace-outline" size={28} color="accent" />}
              {typeof key === 'number' && <Text variant="headline">{key}</Text>}
            </Touchable>
          ))}
        </View>
      ))}
    </View>
  );
}

const GAP = 6;

const styles = StyleSheet.create({
  keypad: { flexGrow: 3, maxHeight: 600, gap: GAP },
  row: { flexGrow: 1, flexDirection: 'row', gap: GAP },
  key: {
    flex: 1,
    minHeight: sizes.touch,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderWidth: 1,
    borderRadius: radius.card,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  tool: { backgroundColor: colors.tint },
});
