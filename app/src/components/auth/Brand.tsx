import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import icon from '../../../assets/icon.png';
import { radius, spacing } from '../../constants';
import { Text } from '../ui';

export function Brand() {
  const { t } = useTranslation();
  return (
    <View style={styles.brand}>
      <Image source={icon} accessibilityLabel="" style={styles.mark} />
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
  mark: { width: 72, height: 72, marginBottom: spacing.sm, borderRadius: radius.dialog },
});
