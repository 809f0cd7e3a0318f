import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants';
import type { FormOpening } from '../../hooks/listings/useFormOpening';
import { Banner } from '../ui';

export function EditorNotices({ opening: { restored, seen } }: { opening: FormOpening }) {
  const { t } = useTranslation();
  const reason = seen?.rejectionReason ?? null;
  if (!restored && reason === null) return null;
  return (
    <View style={styles.notices}>
      {restored && <Banner message={t('form.restored')} />}
      {reason !== null && <Banner tone="danger" title={t('listing.rejection')} message={reason} />}
    </View>
  );
}

const styles = StyleSheet.create({
  notices: { gap: spacing.sm, paddingHorizontal: spacing.md, paddingTop: spacing.md },
});
