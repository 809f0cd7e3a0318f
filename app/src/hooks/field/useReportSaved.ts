import { useTranslation } from 'react-i18next';
import type { LocalListing } from '../../services';
import { showToast } from '../../stores/overlays';
import { useAppNavigation } from '../useAppNavigation';

/** Shows `message` after a write of many listings, unless some of them went to review. */
export function useReportSaved() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();

  return function report(saved: (LocalListing | null)[], message: string) {
    const count = saved.filter((listing) => listing?.syncState === 'conflict').length;
    if (count === 0) return showToast(message);
    showToast(t('field.inReview', { count }), {
      tone: 'info',
      action: { label: t('listing.review'), onPress: () => navigation.navigate('Sync') },
    });
  };
}
