import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListingNotFound } from '../../components/listing/ListingNotFound';
import { EditorActions } from '../../components/listingForm/EditorActions';
import { EditorFields } from '../../components/listingForm/EditorFields';
import { EditorNotices } from '../../components/listingForm/EditorNotices';
import { Loaded, Screen, StackHeader } from '../../components/ui';
import { useFormOpening, type FormOpening } from '../../hooks/listings/useFormOpening';
import { useListingForm } from '../../hooks/listings/useListingForm';
import type { RootParams, ScreenProps } from '../../navigation/types';
import { hideToast } from '../../stores/overlays';

function kindOf({ id, duplicateOf, fromReview }: RootParams['ListingEditor']) {
  if (id) return fromReview ? 'review' : 'edit';
  return duplicateOf ? 'duplicate' : 'new';
}

export function ListingEditorScreen({ route: { params } }: ScreenProps<'ListingEditor'>) {
  const { t } = useTranslation();
  const kind = kindOf(params);
  const opening = useFormOpening(
    `form:listing:${kind}:${params.id ?? params.duplicateOf ?? ''}`,
    params,
  );
  const header = <StackHeader title={t(`listing.form.title.${kind}`)} />;

  return opening.data ? (
    <Editor
      key={opening.data.key}
      header={header}
      opening={opening.data}
      isDuplicate={kind === 'duplicate'}
    />
  ) : (
    <Screen header={header}>
      <Loaded query={opening}>{() => <ListingNotFound />}</Loaded>
    </Screen>
  );
}

interface EditorProps {
  header: ReactNode;
  opening: FormOpening;
  isDuplicate: boolean;
}

function Editor({ header, opening, isDuplicate }: EditorProps) {
  const editor = useListingForm(opening);
  // An earlier toast's Undo would change the listing under the form.
  useEffect(() => hideToast(), []);
  return (
    <Screen header={header} footer={<EditorActions editor={editor} />}>
      <EditorNotices opening={opening} />
      <EditorFields editor={editor} startAtSize={isDuplicate && !opening.restored} />
    </Screen>
  );
}
