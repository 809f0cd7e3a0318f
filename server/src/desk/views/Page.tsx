/** @jsxRuntime automatic */
/** @jsxImportSource hono/jsx */
import type { Account } from '@stockbed/domain';
import { raw } from 'hono/html';
import type { PropsWithChildren } from 'hono/jsx';
import { link, PATHS } from '../links';

const LOGO = `${PATHS.assets}/logo.svg`;

const SECTIONS = [
  { path: PATHS.queue, name: 'Queue' },
  { path: PATHS.prices, name: 'Price changes' },
];

const Document = ({ title, children }: PropsWithChildren<{ title: string }>) => (
  <>
    {raw('<!doctype html>')}
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta name="robots" content="noindex" />
        <title>{`${title} · Stockbed review desk`}</title>
        <link rel="icon" href={LOGO} />
        <link rel="stylesheet" href={`${PATHS.assets}/base.css`} />
        <link rel="stylesheet" href={`${PATHS.assets}/pages.css`} />
      </head>
      <body>{children}</body>
    </html>
  </>
);

/** A single card in the middle of the window, for signing in and for errors. */
export const CardPage = ({ title, children }: PropsWithChildren<{ title: string }>) => (
  <Document title={title}>
    <main class="entrance card">
      <img src={LOGO} alt="" width="64" height="64" />
      <p class="kicker">Stockbed review desk</p>
      <h1>{title}</h1>
      {children}
    </main>
  </Document>
);

/** What every page of a signed-in administrator knows. */
export interface DeskProps {
  admin: Account;
  /** The id of the nursery that the desk is narrowed to. */
  nursery?: string;
}

type DeskPageProps = PropsWithChildren<DeskProps & { title: string; section: string }>;

export const DeskPage = ({ admin, nursery, title, section, children }: DeskPageProps) => (
  <Document title={title}>
    <header class="masthead">
      <a class="brand" href={PATHS.queue}>
        <img src={LOGO} alt="" width="32" height="32" />
        Stockbed
      </a>
      <nav aria-label="Sections">
        {SECTIONS.map(({ path, name }) => (
          <a href={link(path, { nursery })} aria-current={path === section ? 'true' : undefined}>
            {name}
          </a>
        ))}
      </nav>
      <form method="post" action={PATHS.signOut}>
        <span>{admin.name}</span>
        <button>Sign out</button>
      </form>
    </header>
    <main class="desk stack">{children}</main>
  </Document>
);
