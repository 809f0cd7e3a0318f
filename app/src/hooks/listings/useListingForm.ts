import { differIn, isOffered, LISTING_FIELDS, type ListingEdit } from '@stockbed/domain';
import { useRef } from 'react';
import { useWatch } from 'react-hook-form';
import type { LocalListing } from '../../services';
import { problemMessageIn } from '../../utils/listings/formMessages';
import { parseValues, toValues, type ListingValues } from '../../utils/listings/formValues';
import { useCheckedForm } from '../forms/useCheckedForm';
import { useUnsavedWork } from '../forms/useUnsavedWork';
import { useLocalWrite } from '../useLocalWrite';
import type { FormOpening } from './useFormOpening';
import { usePhotoPicking } from './usePhotoPicking';

export type ListingForm = ReturnType<typeof useListingForm>;

/** The state that a listing form's fields and its buttons share. Typing does not redraw its user. */
export function useListingForm(opening: FormOpening) {
  const mustBeComplete = useRef(false);
  const { form, submit, showProblems } = useCheckedForm({
    defaultValues: opening.values,
    parse: (values: ListingValues) => parseValues(values, opening, mustBeComplete.current),
    describe: problemMessageIn(opening.units),
  });
  const picker = usePhotoPicking(opening.picking ?? false, (photo) => {
    form.setValue('photos', [...form.getValues('photos'), photo]);
    form.clearErrors('photos');
  });

  /** Runs `onValid`, or scrolls to the first problem. `complete` asks for all that a review needs. */
  function check(complete: boolean, onValid: Parameters<typeof submit>[0]) {
    mustBeComplete.current = complete;
    return submit(onValid)();
  }

  return { opening, form, picker, check, showProblems };
}

/** Keeps the form on disk as it changes, and saves it. Its user is redrawn by every keystroke. */
export function useListingSave(
  { opening, form, picker, check, showProblems }: ListingForm,
  onSaved: (saved: LocalListing | null) => unknown,
) {
  const { key, restored, ...work } = opening;
  const { seen, start, units, replacesDraft } = work;
  const { picking } = picker;
  const write = useLocalWrite();
  const values = useWatch({ control: form.control, compute: (all: ListingValues) => all });
  const changed = differIn(toValues(start, units), values, LISTING_FIELDS);
  const unsaved = changed || picking ? { ...work, values, picking } : null;
  const finish = useUnsavedWork(key, unsaved, values.commonName);

  async function store(edit: ListingEdit) {
    const options = { replacesDraft, scratch: { [key]: null } };
    return write(
      ({ listings }) =>
        seen ? listings.update(seen, edit, options) : listings.create(edit, options),
      { onProblems: showProblems },
    );
  }

  const save = (action?: 'submit') =>
    check(action === 'submit' || isOffered(seen?.status ?? 'draft'), async (fields) => {
      const result = await store({ ...fields, action });
      if (!result.ok) return;
      await finish();
      await onSaved(result.value);
    });

  return { values, changed, save };
}
