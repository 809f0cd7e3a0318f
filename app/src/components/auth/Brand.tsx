import { LinearGradient } from 'expo-linear-gradient';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { gradients, radius, spacing } from '../../constants';
import { Icon, Text } from '../ui';

export function Brand() {
  const { t } = useTranslation();
  return (
    <View style={styles.brand}>
      <LinearGradient
        colors={gradients.logo}
        start={{ x: 0, y: 0 }}
        end={{ x: 1, y: 1 }}
        style={styles.mark}
      >
        <Icon name="leaf" size={40} color="onAccent" />
      </LinearGradient>
      <Text role="heading" variant="figure">
        {t('common.appName')}
      </Text>
      <Text variant="callout" color="muted" align="center">
        {t('auth.tagline')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  brand: { alignItems: 'center', gap: spacing.xs, marginBottom: spacing.md },
  mark: {
    width: 72,
    height: 72,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: spacing.sm,
    borderRadius: radius.dialog,
  },
});
