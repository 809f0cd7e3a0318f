import type { Category, SiteFields } from '@stockbed/domain';

const inOregon = { addressLine2: null, region: 'Oregon', country: 'US' };

export const SITES: (SiteFields & { grows: Category[] })[] = [
  {
    ...inOregon,
    name: 'Home Yard',
    addressLine1: '4120 Alder Creek Road',
    city: 'McMinnville',
    postcode: '97128',
    lat: 45.2312,
    lng: -123.2458,
    grows: ['shrub'],
  },
  {
    ...inOregon,
    name: 'North Field',
    addressLine1: '880 Filbert Lane',
    city: 'Carlton',
    postcode: '97111',
    lat: 45.3051,
    lng: -123.1602,
    grows: ['tree'],
  },
  {
    ...inOregon,
    name: 'River Greenhouses',
    addressLine1: '15 Ferry Landing',
    city: 'Dayton',
    postcode: '97114',
    lat: 45.2094,
    lng: -123.0613,
    grows: ['perennial', 'grass', 'climber'],
  },
];
