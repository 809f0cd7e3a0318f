import {
  FIELD_LIMITS,
  formatCaliper,
  formatLength,
  type Problem,
  type Units,
} from '@stockbed/domain';
import { i18n } from '../../i18n';
import { problemMessage } from '../messages';
import type { LengthField } from './formValues';

const LENGTH_FORMATS = { heightCm: formatLength, spreadCm: formatLength, caliperMm: formatCaliper };

const isLength = (field: string): field is LengthField => field in LENGTH_FORMATS;

/** Words a problem, quoting a length's limits in the units that it is typed in. */
export const problemMessageIn = (units: Units) => (field: string, problem: Problem) => {
  if (units === 'metric' || problem === 'required' || !isLength(field)) {
    return problemMessage(field, problem);
  }
  const format = LENGTH_FORMATS[field];
  const { min, max } = FIELD_LIMITS[field];
  return i18n.t('listing.form.lengthRange', { min: format(min, units), max: format(max, units) });
};
