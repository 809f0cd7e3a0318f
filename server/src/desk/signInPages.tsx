/** @jsxRuntime automatic */
/** @jsxImportSource hono/jsx */
import { credentialsSchema, passwordResetSchema } from '@stockbed/domain';
import { Hono, type Context } from 'hono';
import { addressReader } from '../accounts/clientAddress';
import { requestCode, resetPassword } from '../accounts/passwordCodes';
import { endSession } from '../accounts/sessions';
import { signInStaff } from '../accounts/signIn';
import type { ServerContext } from '../context';
import { check } from '../http/errors';
import { readForm, refusalOf } from './forms';
import { forgetSession, keepSession, SESSION_HOURS, type SignedIn } from './guards';
import { link, PATHS } from './links';
import { NewPasswordPage, PasswordCodePage, SignInPage } from './views/SignInPages';

/** Only a page of the desk, so that a link to sign in cannot lead on to another site. */
function nextPage(c: Context): string | undefined {
  return c.req.query('next')?.match(/^\/admin(?!\/sign-out)[\w/?&=-]*$/)?.[0];
}

export function signInPages(context: ServerContext) {
  const { db, settings } = context;
  const withAddress = addressReader(context);

  return new Hono<SignedIn>()
    .get(PATHS.signIn, (c) =>
      c.html(<SignInPage next={nextPage(c)} hasNewPassword={c.req.query('password') === 'set'} />),
    )
    .post(PATHS.signIn, async (c) => {
      const typed = await readForm(c);
      const refusal = await refusalOf(async () => {
        const session = await signInStaff(db, withAddress(c, check(credentialsSchema, typed)), {
          roles: ['admin'],
          accessLifetime: `${SESSION_HOURS} hours`,
        });
        keepSession(c, session.accessToken, settings.publicUrl);
      });
      if (!refusal) return c.redirect(nextPage(c) ?? PATHS.queue, 303);
      return c.html(<SignInPage next={nextPage(c)} form={{ typed, refusal }} />, refusal.status);
    })
    .post(PATHS.signOut, async (c) => {
      await endSession(db, c.var.caller.sessionId);
      forgetSession(c);
      return c.redirect(PATHS.signIn, 303);
    })
    .get(PATHS.passwordCode, (c) => c.html(<PasswordCodePage />))
    .post(PATHS.passwordCode, async (c) => {
      const typed = await readForm(c);
      const refusal = await refusalOf(() =>
        requestCode(db, withAddress(c, check(credentialsSchema.pick({ email: true }), typed))),
      );
      if (!refusal) return c.html(<NewPasswordPage form={{ typed }} isCodeSent />);
      return c.html(<PasswordCodePage form={{ typed, refusal }} />, refusal.status);
    })
    .get(PATHS.password, (c) => c.html(<NewPasswordPage />))
    .post(PATHS.password, async (c) => {
      const typed = await readForm(c);
      const refusal = await refusalOf(() =>
        resetPassword(db, withAddress(c, check(passwordResetSchema, typed))),
      );
      if (!refusal) return c.redirect(link(PATHS.signIn, { password: 'set' }), 303);
      return c.html(<NewPasswordPage form={{ typed, refusal }} />, refusal.status);
    });
}
