import { findAccount } from '../../server/src/accounts/accounts';
import type { NewAccount } from '../../server/src/accounts/provisioning';
import type { Database } from '../../server/src/database/connect';
import { printTable } from '../command';

const password = 'potting-shed';

export const LOGINS = {
  grower: {
    email: 'ana@aldercreek.example',
    password,
    name: 'Ana Reyes',
    role: 'supplier',
    nursery: 'Alder Creek Nursery',
    organization: 'Willamette Growers Cooperative',
    currency: 'USD',
  },
  colleague: {
    email: 'ben@aldercreek.example',
    password,
    name: 'Ben Ortiz',
    role: 'supplier',
    join: 'ana@aldercreek.example',
  },
  newcomer: {
    email: 'mia@fernhollow.example',
    password,
    name: 'Mia Lindqvist',
    role: 'supplier',
    nursery: 'Fern Hollow Nursery',
    currency: 'USD',
  },
  admin: { email: 'iris@marketplace.example', password, name: 'Iris Novak', role: 'admin' },
  buyer: { email: 'tom@halelandscapes.example', password, name: 'Tom Hale', role: 'buyer' },
} satisfies Record<string, NewAccount>;

export async function printLogins(db: Database) {
  if (!(await findAccount(db, LOGINS.grower))) {
    return console.log('\nThis database has accounts of its own, so no test logins were added.');
  }
  printTable(`Test logins, all with the password ${password}`, {
    'Sample nursery': LOGINS.grower.email,
    'A colleague there': LOGINS.colleague.email,
    'Empty nursery': LOGINS.newcomer.email,
    'Admin (desk)': LOGINS.admin.email,
    'Buyer (API)': LOGINS.buyer.email,
  });
}
