import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, radius, sizes } from '../../constants';
import { ADJUST_MODES, type Adjustment } from '../../utils/listings/adjustment';
import { Text, Touchable } from '../ui';

interface ModeSwitchProps {
  value: Adjustment['mode'];
  onChange(mode: Adjustment['mode']): void;
}

export function ModeSwitch({ value, onChange }: ModeSwitchProps) {
  const { t } = useTranslation();
  return (
    <View role="radiogroup" aria-label={t('listing.adjust.mode')} style={styles.track}>
      {ADJUST_MODES.map((mode) => (
        <Touchable
          key={mode}
          role="radio"
          aria-checked={mode === value}
          onPress={() => onChange(mode)}
          style={[styles.segment, mode === value && styles.chosen]}
        >
          <Text variant="calloutStrong" color={mode === value ? 'accent' : 'muted'} align="center">
            {t(`listing.adjust.modes.${mode}`)}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', borderRadius: radius.control, backgroundColor: colors.page },
  segment: {
    flex: 1,
    minHeight: sizes.touch,
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: radius.control,
    borderColor: colors.transparent,
  },
  chosen: { borderColor: colors.accent, backgroundColor: colors.tint },
});
