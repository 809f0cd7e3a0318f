import { useIsFocused, useNavigation } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, gradients, radius, sizes, spacing } from '../../../constants';
import { IconButton } from '../controls/IconButton';
import { Text } from '../display/Text';
import { contentColumn } from './Screen';

interface StackHeaderProps {
  title: string;
  subtitle?: string;
  /** An `IconButton` of the `onAccent` variant. */
  action?: ReactNode;
  /** Takes the place of leaving the screen, for one that has steps. */
  onBack?(): void;
}

/** The header of every pushed screen. */
export function StackHeader({ title, subtitle, action, onBack }: StackHeaderProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const focused = useIsFocused();
  const { top } = useSafeAreaInsets();

  return (
    <LinearGradient
      colors={gradients.header}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={[styles.header, { paddingTop: top }]}
    >
      {focused && <StatusBar style="light" />}
      <View style={[contentColumn, styles.row]}>
        <IconButton
          icon="chevron-back"
          variant="onAccent"
          label={t('common.back')}
          onPress={onBack ?? navigation.goBack}
        />
        <View style={styles.titles}>
          <Text role="heading" variant="heading" color="onAccent" align="center" numberOfLines={2}>
            {title}
          </Text>
          {subtitle ? (
            <Text variant="caption" color="onAccent" align="center" numberOfLines={1}>
              {subtitle}
            </Text>
          ) : null}
        </View>
        <View style={styles.action}>{action}</View>
      </View>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  header: {
    borderBottomLeftRadius: radius.dialog,
    borderBottomRightRadius: radius.dialog,
    backgroundColor: colors.accent,
  },
  row: { flexDirection: 'row', alignItems: 'center', padding: spacing.sm },
  titles: { flex: 1 },
  action: { minWidth: sizes.touch, flexDirection: 'row' },
});
