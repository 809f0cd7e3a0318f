import * as Keychain from 'expo-secure-store';
import { secureStore } from './secureStore';

jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'after first unlock, this device only',
  getItemAsync: jest.fn(),
  setItemAsync: jest.fn(),
}));

test('tokens can be read on a locked phone, and stay out of backups', async () => {
  await secureStore.set('tokens', 'secret');

  expect(Keychain.setItemAsync).toHaveBeenCalledWith('tokens', 'secret', {
    keychainAccessible: 'after first unlock, this device only',
  });
});

test('a keychain that cannot be read is not taken for an empty one', async () => {
  Keychain.getItemAsync.mockRejectedValue(new Error('User interaction is not allowed.'));

  await expect(secureStore.get('tokens')).rejects.toThrow('not allowed');
});
