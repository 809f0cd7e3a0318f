import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '../../constants';
import { Text } from '../ui';

/** Takes the map's place in a build without a Google Maps key, where drawing the map would crash. */
export function NoMap() {
  const { t } = useTranslation();
  return (
    <View style={styles.notice}>
      <Text variant="callout" align="center">
        {t('locations.noMap')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { flex: 1, justifyContent: 'center', padding: spacing.lg, backgroundColor: colors.page },
});
