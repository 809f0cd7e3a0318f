import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants';
import { Icon, Text } from '../ui';

/** Stands above the button that would save a change to what an administrator approved. */
export function BackToReviewNote() {
  const { t } = useTranslation();
  return (
    <View aria-live="polite" style={styles.note}>
      <Icon name="eye-off-outline" size={20} color="warning" />
      <Text variant="captionStrong" color="warning" style={styles.words}>
        {t('listing.backToReview')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  note: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  words: { flex: 1 },
});
