// Session tokens, in the Keychain or the Android Keystore.
import * as SecureStore from 'expo-secure-store';

// Never carried to another phone by a backup.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

const secret = (key) => ({
  read: () => SecureStore.getItemAsync(key, OPTIONS),
  write: (value) => SecureStore.setItemAsync(key, value, OPTIONS),
  remove: () => SecureStore.deleteItemAsync(key, OPTIONS),
});

export const token = { ...secret('beadlark.session'), toRevoke: secret('beadlark.toRevoke') };
