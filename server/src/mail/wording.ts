import type { Language } from '@stockbed/domain';

const en = {
  greeting: (name: string) => `Hello ${name},`,
  invitation: {
    subject: 'Your Stockbed account is ready',
    opening: 'An account has been made for you on Stockbed. Choose your password with this code:',
    closing: (minutes: number) => `It works once, within ${minutes / 60 / 24} days.`,
  },
  reset: {
    subject: 'Your Stockbed password code',
    opening: 'Choose a new Stockbed password with this code:',
    closing: (minutes: number) =>
      `It works once, within ${minutes} minutes. If you did not ask for it, you need do nothing.`,
  },
  whereToEnter: {
    supplier: () =>
      'Open the Stockbed app and tap "Set or reset your password", then "I already have a code".',
    admin: (publicUrl: string) => `Enter it at ${publicUrl}/admin/password`,
    buyer: () => 'Enter it where you sign in to the marketplace.',
  },
  digest: {
    subject: (count: number) =>
      `${count} unread ${count === 1 ? 'notification' : 'notifications'} in Stockbed`,
    more: (count: number) => `…and ${count} more.`,
    closing: 'Open the Stockbed app for the details. You can turn these e-mails off in Settings.',
  },
};

const es: typeof en = {
  greeting: (name) => `Hola, ${name}:`,
  invitation: {
    subject: 'Su cuenta de Stockbed está lista',
    opening: 'Se creó una cuenta para usted en Stockbed. Elija su contraseña con este código:',
    closing: (minutes) => `Sirve una sola vez y vence en ${minutes / 60 / 24} días.`,
  },
  reset: {
    subject: 'Su código de contraseña de Stockbed',
    opening: 'Elija una nueva contraseña de Stockbed con este código:',
    closing: (minutes) =>
      `Sirve una sola vez y vence en ${minutes} minutos. Si no lo pidió, no tiene que hacer nada.`,
  },
  whereToEnter: {
    supplier: () =>
      'Abra la aplicación Stockbed y toque “Crear o cambiar contraseña” y luego “Ya tengo un código”.',
    admin: (publicUrl) => `Escríbalo en ${publicUrl}/admin/password`,
    buyer: () => 'Escríbalo donde inicia sesión en el mercado.',
  },
  digest: {
    subject: (count) =>
      `${count} ${count === 1 ? 'notificación' : 'notificaciones'} sin leer en Stockbed`,
    more: (count) => `…y ${count} más.`,
    closing: 'Abra la aplicación Stockbed para ver más. Puede desactivar estos correos en Ajustes.',
  },
};

export const WORDING: Record<Language, typeof en> = { en, es };
