/** @jsxRuntime automatic */
/** @jsxImportSource hono/jsx */
import { link } from '../links';
import type { WaitingNursery } from '../queries';
import { figure } from './format';

/** The rest move up as these are cleared. */
const MAX_SHOWN = 30;

export const countWaiting = (nurseries: WaitingNursery[], onlyId?: string) =>
  nurseries
    .filter(({ id }) => !onlyId || id === onlyId)
    .reduce((sum, { waiting }) => sum + waiting, 0);

interface Props {
  path: string;
  nurseries: WaitingNursery[];
  chosen?: string;
}

export function NurseryFilter({ path, nurseries, chosen }: Props) {
  const choices = [
    { id: undefined, name: 'All nurseries', waiting: countWaiting(nurseries) },
    ...nurseries.filter(({ id }, place) => place < MAX_SHOWN || id === chosen),
  ];
  return (
    <nav class="nurseries" aria-label="Nurseries">
      {choices.map(({ id, name, waiting }) => (
        <a href={link(path, { nursery: id })} aria-current={id === chosen ? 'true' : undefined}>
          <span>{name}</span> <span class="count">{figure(waiting)}</span>
        </a>
      ))}
    </nav>
  );
}
