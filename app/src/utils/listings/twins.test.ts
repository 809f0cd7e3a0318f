import { unsavedListing, type Listing } from '@stockbed/domain';
import { expect, test } from 'vitest';
import { photoDonorFor } from './twins';

const draft: Listing = {
  ...unsavedListing('draft', { id: 'nursery', currency: 'USD' }, '2027-01-01T00:00:00Z'),
  commonName: "Acer palmatum 'Bloodgood'",
  containerSize: '45L',
};

const other = (changes: Partial<Listing>): Listing => ({
  ...draft,
  photos: [{ key: 'photo', url: '', width: 4, height: 3 }],
  ...changes,
});

test('photos are offered from the same plant and size, however it is spelt', () => {
  const twin = other({
    commonName: 'Japanese maple',
    botanicalName: 'ACER PALMATUM ‘Bloodgood’',
    containerSize: '45l',
    heightCm: 180,
  });
  expect(photoDonorFor(draft, [draft, twin])).toBe(twin);
});

test('another size, another cultivar and a rejected listing offer none', () => {
  const others = [
    other({ containerSize: '145L' }),
    other({ heightCm: 250 }),
    other({ botanicalName: "Acer palmatum 'Osakazuki'" }),
    other({ status: 'rejected' }),
  ];
  expect(photoDonorFor({ ...draft, heightCm: 180 }, others)).toBeNull();
});

test('photos that passed a review come first', () => {
  const approved = other({ status: 'approved' });
  expect(photoDonorFor(draft, [other({ status: 'pending' }), approved])).toBe(approved);
});
