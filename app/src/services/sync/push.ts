import { MAX_OPS_PER_BATCH, type ApiError, type OutboxOp } from '@stockbed/domain';
import { contentRefusalOf } from '../api/failure';
import { readState } from '../database/state';
import { confirmReadMarks, unsentReadMarks } from '../notificationFeed';
import { countAttempt, nextBatch } from '../outbox/queue';
import type { LocalOp } from '../outbox/types';
import { holdFrom } from '../outbox/view';
import { openWrite } from '../outbox/writeContext';
import type { SyncContext } from './types';
import { createPace } from './pace';
import { storeResults } from './storeResults';

const READ_MARKS_PER_CALL = 500;

/** `restored`: the server must be pulled and compared before anything more is sent. */
type Progress = 'more' | 'done' | 'restored';

type OnBatch = (ops: LocalOp[]) => void;

function toWire({ op, attempts }: { op: LocalOp; attempts: number }): OutboxOp {
  const { edit, seen, hold, ...envelope } = op;
  const photos = edit.photos?.map(({ key }) => ({ key }));
  return { ...envelope, attempts, payload: { ...edit, photos } };
}

export function createPusher({ database, api, platform, exchange }: SyncContext) {
  const pace = createPace({ start: MAX_OPS_PER_BATCH, max: MAX_OPS_PER_BATCH });

  const holdUnsendable = (op: LocalOp, error: ApiError) =>
    database.write(async (db) => {
      const { entries } = await openWrite(db, [op.entityId], platform.newId);
      holdFrom(entries.get(op.entity, op.entityId), op.id, { cause: 'refused', error });
      await entries.save();
    });

  /** A batch that is refused whole is sent again in smaller ones, until the op at fault is alone. */
  async function afterFailure(ops: LocalOp[], error: unknown): Promise<Progress> {
    const refusal = contentRefusalOf(error);
    if (!refusal) {
      const ids = ops.map(({ id }) => id);
      await database.write((db) => countAttempt(db, ids), { quiet: true });
      throw error;
    }
    const [only, ...others] = ops;
    if (only && others.length === 0) await holdUnsendable(only, refusal);
    return 'more';
  }

  async function pushBatch(signal: AbortSignal, onStored: OnBatch): Promise<Progress> {
    const { cursor, epoch, recovering } = await database.read(readState);
    if (recovering) return 'restored';
    const size = pace.size();
    const batch = await database.read((db) => nextBatch(db, size));
    if (batch.length === 0) return 'done';

    const ops = batch.map(({ op }) => op);
    const send = () => api.push({ ops: batch.map(toWire), since: cursor }, { signal });
    return pace
      .time(send, () => batch.length === size)
      .then(
        async (reply) => {
          // The server keeps these outcomes, so they can be asked for again after the comparison.
          if (reply.epoch !== (epoch ?? reply.epoch)) return 'restored';
          await database.write((db) => storeResults(db, ops, reply));
          onStored(ops);
          return 'more';
        },
        (error: unknown) => afterFailure(ops, error),
      );
  }

  async function pushReadMarks(signal: AbortSignal) {
    for (;;) {
      const ids = await database.read((db) => unsentReadMarks(db, READ_MARKS_PER_CALL));
      if (ids.length === 0) return;
      await api.markRead(ids, { signal });
      await database.write((db) => confirmReadMarks(db, ids), { quiet: true });
    }
  }

  return {
    resetPace: pace.reset,
    /** Sends all that can be sent. */
    async push(signal: AbortSignal, onBatch: OnBatch): Promise<Exclude<Progress, 'more'>> {
      let progress: Progress;
      do progress = await exchange.take(() => pushBatch(signal, onBatch));
      while (progress === 'more');
      await pushReadMarks(signal);
      return progress;
    },
  };
}
