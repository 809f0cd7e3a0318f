import { canAct, needsNewApproval } from '@stockbed/domain';
import { useTranslation } from 'react-i18next';
import { useListingActions } from '../../hooks/listings/useListingActions';
import { useListingSave, type ListingForm } from '../../hooks/listings/useListingForm';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import type { LocalListing } from '../../services';
import { parseValues } from '../../utils/listings/formValues';
import { ActionBar } from '../listing/ActionBar';
import { BackToReviewNote } from '../listing/BackToReviewNote';
import { Button } from '../ui';

export function EditorActions({ editor }: { editor: ListingForm }) {
  const { seen } = editor.opening;
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { report, offerTakeDown } = useListingActions();
  const status = seen?.status ?? 'draft';

  function outcomeOf(saved: LocalListing) {
    if (saved.status !== status) return 'submit';
    return status === 'draft' ? 'draft' : 'save';
  }

  const { values, save } = useListingSave(editor, (saved) => {
    if (!saved) return navigation.goBack();
    navigation.popTo('ListingDetail', { id: saved.id });
    report(saved, t(`listing.done.${outcomeOf(saved)}`));
    return offerTakeDown(seen, saved);
  });

  if (canAct(status, 'submit')) {
    return (
      <ActionBar
        actions={[
          { variant: 'secondary', label: t('listing.form.saveDraft'), onPress: () => save() },
          { label: t('action.submit'), onPress: () => save('submit') },
        ]}
      />
    );
  }
  const fields = parseValues(values, editor.opening).data;
  return (
    <>
      {seen && fields && needsNewApproval(seen, fields) && <BackToReviewNote />}
      <Button label={t('listing.form.saveChanges')} onPress={() => save()} />
    </>
  );
}
