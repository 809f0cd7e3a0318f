import { randomUUID } from 'node:crypto';
import type { Role, Tokens } from '@stockbed/domain';
import { createClient, type Fetch } from './client';

export interface NewNursery {
  nursery: string;
  email: string;
  currency: string;
  orgId: string;
}

export interface NewPerson {
  name: string;
  email: string;
  role: Role;
}

interface Provider {
  url: string;
  fetch?: Fetch;
  createSupplier(details: NewNursery): Promise<string>;
  signUp(
    person: NewPerson,
    supplierId?: string,
  ): Promise<Tokens & { accountId: string; password: string }>;
}

const randomEmail = (name: string) => `${name}-${randomUUID()}@example.test`;

/** Makes random accounts on either server. Each comes signed in, as an API client. */
export function peopleOf(server: Provider) {
  async function addAccount(role: Role, name: string, supplierId?: string) {
    const email = randomEmail(role);
    const login = await server.signUp({ name, email, role }, supplierId);
    return { name, email, ...login, ...createClient(server, login.accessToken) };
  }

  const addColleague = async ({ supplierId }: { supplierId: string }, name = 'Ben Ortiz') => ({
    supplierId,
    ...(await addAccount('supplier', name, supplierId)),
  });

  return {
    async addSupplier(details: Partial<NewNursery> = {}) {
      const supplierId = await server.createSupplier({
        nursery: 'Alder Creek Nursery',
        email: randomEmail('office'),
        currency: 'USD',
        orgId: randomUUID(),
        ...details,
      });
      return addColleague({ supplierId }, 'Ana Reyes');
    },
    addColleague,
    addAdmin: () => addAccount('admin', 'Iris Novak'),
    addBuyer: () => addAccount('buyer', 'Tom Hale'),
  };
}
