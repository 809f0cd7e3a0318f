import { canAct, canDelete, LISTING_ACTIONS } from '@stockbed/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants';
import { useListingActions } from '../../hooks/listings/useListingActions';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import type { LocalListing } from '../../services';
import { Button } from '../ui';

/** The detail's footer: whatever the listing's status allows, with the likeliest step in blue. */
export function ListingActions({ listing }: { listing: LocalListing }) {
  const { id, status } = listing;
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { act, remove } = useListingActions();
  const action = LISTING_ACTIONS.find((each) => canAct(status, each));
  const actionLeads = status === 'draft' || status === 'withdrawn';

  async function removeAndLeave() {
    if (await remove(listing)) navigation.goBack();
  }

  const edit = (
    <Button
      variant={actionLeads ? 'secondary' : 'primary'}
      label={t('common.edit')}
      onPress={() => navigation.navigate('ListingEditor', { id })}
      style={styles.button}
    />
  );
  return (
    <View style={styles.row}>
      {canDelete(status) && (
        <Button
          variant="danger"
          label={t('common.delete')}
          onPress={removeAndLeave}
          style={styles.button}
        />
      )}
      {actionLeads && edit}
      {action && (
        <Button
          variant={actionLeads ? 'primary' : 'secondary'}
          label={t(`action.${action}`)}
          onPress={() => act(listing, action)}
          style={styles.button}
        />
      )}
      {!actionLeads && edit}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1, paddingHorizontal: spacing.sm },
});
