/** @jsxRuntime automatic */
/** @jsxImportSource hono/jsx */
import { PATHS } from '../links';
import { CardPage } from './Page';

type Wording = [title: string, advice: string];

const NOT_UNDERSTOOD: Wording = ['That request was not understood', 'Nothing was changed.'];

const BY_STATUS: Partial<Record<number, Wording>> = {
  403: ['That form did not come from the desk', 'Nothing was changed.'],
  404: ['There is no such listing', 'The nursery may have deleted it.'],
  500: ['Something went wrong', 'Go back and try again in a moment.'],
};

export function ErrorPage({ status }: { status: number }) {
  const [title, advice] = BY_STATUS[status] ?? NOT_UNDERSTOOD;
  return (
    <CardPage title={title}>
      <p class="muted">{advice}</p>
      <a class="link" href={PATHS.queue}>
        Open the queue
      </a>
    </CardPage>
  );
}
