export const PATHS = {
  queue: '/admin',
  prices: '/admin/prices',
  review: '/admin/review',
  signIn: '/admin/sign-in',
  signOut: '/admin/sign-out',
  passwordCode: '/admin/password-code',
  password: '/admin/password',
  assets: '/admin/assets',
} as const;

type Query = Record<string, string | number | null | undefined>;

/** An address with those of the query's values that are set. */
export function link(path: string, query: Query = {}): string {
  const given = new URLSearchParams();
  for (const [name, value] of Object.entries(query)) {
    if (value) given.set(name, String(value));
  }
  return given.size > 0 ? `${path}?${given}` : path;
}

export const reviewLink = (listingId: string, query?: Query) =>
  link(`${PATHS.review}/${listingId}`, query);
