import { canAct, canDelete, LISTING_ACTIONS } from '@stockbed/domain';
import { useTranslation } from 'react-i18next';
import { useListingActions } from '../../hooks/listings/useListingActions';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useOneAtATime } from '../../hooks/useOneAtATime';
import type { LocalListing } from '../../services';
import { ActionBar } from './ActionBar';

/** The detail's footer: whatever the listing's status allows, with the likeliest step in blue. */
export function ListingActions({ listing }: { listing: LocalListing }) {
  const { id, status } = listing;
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { act, remove } = useListingActions();
  const action = LISTING_ACTIONS.find((each) => canAct(status, each));
  const actOnce = useOneAtATime(act);

  async function removeAndLeave() {
    if (await remove(listing)) navigation.goBack();
  }

  const edit = {
    label: t('common.edit'),
    onPress: () => navigation.navigate('ListingEditor', { id }),
  };
  const step = action && { label: t(`action.${action}`), onPress: () => actOnce(listing, action) };
  const [other, likeliest] =
    status === 'draft' || status === 'withdrawn' ? [edit, step] : [step, edit];
  return (
    <ActionBar
      actions={[
        canDelete(status) && {
          variant: 'danger',
          label: t('common.delete'),
          onPress: removeAndLeave,
        },
        other && { ...other, variant: 'secondary' },
        likeliest,
      ]}
    />
  );
}
