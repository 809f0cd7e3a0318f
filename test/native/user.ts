import { configure, fireEvent, screen, waitFor } from '@testing-library/react-native';

configure({ asyncUtilTimeout: 60_000 });

// Syncing goes on between a test's steps, so updates outside `act` are in order.
beforeEach(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});

const looseText = (node) =>
  typeof node === 'string'
    ? [node]
    : ((node.type !== 'Text' && node.children) || []).flatMap(looseText);

/** Waits for the words. Text outside a `Text`, which a browser draws, is an error on a phone. */
export async function shows(words) {
  await screen.findAllByText(words);
  expect(looseText(screen.root)).toEqual([]);
}

export async function tap(words) {
  await shows(words);
  await waitFor(() => expect(screen.getByText(words)).toBeEnabled());
  fireEvent.press(screen.getByText(words));
}

export const type = async (label, text) =>
  fireEvent.changeText(await screen.findByLabelText(label), text);

export async function signIn({ email, password }) {
  await type('Email', email);
  await type('Password', password);
  await tap('Sign in');
}
