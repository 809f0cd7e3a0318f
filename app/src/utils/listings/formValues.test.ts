import { BLANK_LISTING, FIELD_LIMITS, problemsOf, UNITS, type Units } from '@stockbed/domain';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { parseValues, toValues, type ListingValues } from './formValues';

const maple = { ...BLANK_LISTING, commonName: 'Japanese maple' };

const typed = (values: Partial<ListingValues>, units: Units = 'metric', complete = false) =>
  parseValues({ ...toValues(maple, units), ...values }, { start: maple, units }, complete);

test('opening and saving a listing changes nothing, in either units', () => {
  const lengths = fc.record({
    heightCm: fc.option(fc.integer(FIELD_LIMITS.heightCm)),
    spreadCm: fc.option(fc.integer(FIELD_LIMITS.spreadCm)),
    caliperMm: fc.option(fc.integer(FIELD_LIMITS.caliperMm)),
    quantity: fc.option(fc.integer(FIELD_LIMITS.quantity)),
  });
  fc.assert(
    fc.property(lengths, fc.constantFrom(...UNITS), (numbers, units) => {
      const start = { ...maple, ...numbers, unitPrice: '1045.50' };
      expect(parseValues(toValues(start, units), { start, units }).data).toEqual(start);
    }),
    { seed: 1, numRuns: 500 },
  );
});

test('feet and inches are stored as centimetres, and read back as they were typed', () => {
  const lengths = { heightCm: "5'9", spreadCm: "2'6", caliperMm: '2.5' };
  const { data = maple } = typed(lengths, 'imperial');
  expect(data).toMatchObject({ heightCm: 175, spreadCm: 76, caliperMm: 64 });
  expect(toValues(data, 'imperial')).toMatchObject(lengths);
});

test('either box of a length may be left blank, and both blank is no length', () => {
  expect(typed({ heightCm: "6'", spreadCm: "'30" }, 'imperial').data).toMatchObject({
    heightCm: 183,
    spreadCm: 76,
  });
  expect(typed({ heightCm: "'" }, 'imperial').data?.heightCm).toBeNull();
});

test('numbers are read as growers type them', () => {
  expect(typed({ unitPrice: '45,5', quantity: '1,150' }).data).toMatchObject({
    unitPrice: '45.50',
    quantity: 1150,
  });
});

test('a submission names every problem at once', () => {
  const { error } = typed({ commonName: '', heightCm: 'tall', unitPrice: '4.555' }, 'metric', true);
  expect(error && problemsOf(error)).toEqual({
    commonName: 'required',
    heightCm: 'not_whole_number',
    unitPrice: 'not_a_price',
    photos: 'photo_required',
    quantity: 'required',
    locationId: 'required',
  });
});
