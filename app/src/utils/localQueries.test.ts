import { QueryObserver } from '@tanstack/react-query';
import { expect, onTestFinished, test, vi } from 'vitest';
import {
  createQueryClient,
  localQuery,
  rereadLocalQueries,
  updateRefetchingQueries,
} from './localQueries';

test('commits during a read let it show its result, and then cause one more read', async () => {
  const client = createQueryClient();
  const finishers = [];
  const observer = new QueryObserver(
    client,
    localQuery(['count'], () => new Promise((resolve) => finishers.push(resolve))),
  );
  const stop = observer.subscribe(() => {});

  rereadLocalQueries(client);
  rereadLocalQueries(client);
  finishers[0](500);
  await vi.waitFor(() => expect(finishers).toHaveLength(2));
  expect(observer.getCurrentResult().data).toBe(500);

  finishers[1](1500);
  await vi.waitFor(() =>
    expect(observer.getCurrentResult()).toMatchObject({ data: 1500, isFetching: false }),
  );
  expect(finishers).toHaveLength(2);
  stop();
});

test('a screen that is out of sight reads nothing until it returns', async () => {
  const client = createQueryClient();
  const read = vi.fn().mockResolvedValueOnce(20).mockResolvedValue(3);
  const options = localQuery(['quantity'], read);
  const observer = new QueryObserver(client, options);
  const stop = observer.subscribe(() => {});
  await vi.waitFor(() => expect(observer.getCurrentResult().data).toBe(20));

  observer.setOptions({ ...options, enabled: false });
  rereadLocalQueries(client);
  expect(read).toHaveBeenCalledTimes(1);

  observer.setOptions(options);
  await vi.waitFor(() => expect(observer.getCurrentResult().data).toBe(3));
  stop();
});

/** Observes a query whose cached result is 20 and whose next read returns `storedQuantity`. */
function observeQuantity({ storedQuantity, enabled }) {
  const client = createQueryClient();
  const options = { ...localQuery(['quantity'], async () => storedQuantity), initialData: 20 };
  const observer = new QueryObserver(client, { ...options, enabled });
  onTestFinished(observer.subscribe(() => {}));
  return {
    client,
    getQuantity: () => observer.getCurrentResult().data,
    enableQuery: () => observer.setOptions(options),
  };
}

test('an update applies to a refetching query until the refetch ends', async () => {
  const { client, getQuantity } = observeQuantity({ storedQuantity: 3, enabled: true });
  rereadLocalQueries(client);

  updateRefetchingQueries(client, ['quantity'], () => 5);

  expect(getQuantity()).toBe(5);
  await vi.waitFor(() => expect(getQuantity()).toBe(3));
});

test('an update leaves a disabled query invalidated', async () => {
  const { client, getQuantity, enableQuery } = observeQuantity({
    storedQuantity: 3,
    enabled: false,
  });
  rereadLocalQueries(client);

  updateRefetchingQueries(client, ['quantity'], () => 5);
  enableQuery();

  await vi.waitFor(() => expect(getQuantity()).toBe(3));
});
