import { wordNotification, type Account, type Notification } from '@stockbed/domain';
import type { Mail } from './mailer';
import { WORDING } from './wording';

const MAX_DIGEST_ITEMS = 30;

/** Mail is plain text, so markup in a name is only ever text. */
function letterTo({ email, name, language }: Account, subject: string, paragraphs: string[]): Mail {
  const text = [WORDING[language].greeting(name), ...paragraphs].join('\n\n');
  return { to: email, subject, text };
}

export type CodePurpose = 'invitation' | 'reset';

interface CodeDetails {
  purpose: CodePurpose;
  code: string;
  minutes: number;
  publicUrl: string;
}

export function writeCodeMail(
  account: Account,
  { purpose, code, minutes, publicUrl }: CodeDetails,
): Mail {
  const wording = WORDING[account.language];
  const { subject, opening, closing } = wording[purpose];
  const whereToEnter = wording.whereToEnter[account.role](publicUrl);
  return letterTo(account, subject, [opening, code, whereToEnter, closing(minutes)]);
}

export function writeDigestMail(
  account: Account,
  unread: Pick<Notification, 'type' | 'facts'>[],
): Mail {
  const { subject, more, closing } = WORDING[account.language].digest;
  const items = unread.slice(0, MAX_DIGEST_ITEMS).map((notification) => {
    const { title, body } = wordNotification(notification, account.language);
    return `${title}\n${body}`;
  });
  if (unread.length > items.length) items.push(more(unread.length - items.length));
  return letterTo(account, subject(unread.length), [...items, closing]);
}
