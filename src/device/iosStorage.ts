/** AsyncStorage, guarded against three ways in which its iOS module can lose a value. */

import AsyncStorage from '@react-native-async-storage/async-storage';

import type { KeyValueStorage } from '../services';

// iOS keeps values of up to 1,024 characters in its manifest, and deletes a shrunken value's file
// before it writes that manifest. Padding keeps every value in a file. JSON ignores the spaces.
const MIN_VALUE_LENGTH = 1025;
const MANIFEST_FLUSH_KEY = 'manifestFlush';

export function createIosStorage(): KeyValueStorage {
    const keysWithFailedRead = new Set<string>();
    const keysWithFailedWrite = new Set<string>();

    async function getItem(key: string): Promise<string | null> {
        try {
            const value = await AsyncStorage.getItem(key);
            // Without the native patch, iOS reports a key as missing after a failed read of it.
            if (value === null && keysWithFailedRead.has(key)) {
                throw new Error(`getItem returned null for key '${key}' after a failed read`);
            }
            return value;
        } catch (error) {
            keysWithFailedRead.add(key);
            throw error;
        }
    }

    async function setItem(key: string, value: string): Promise<void> {
        try {
            await AsyncStorage.setItem(key, value.padEnd(MIN_VALUE_LENGTH));
            // If iOS failed to write the manifest for a new key, a retry succeeds without writing
            // it, and the key is gone after a restart. Any short value forces that write.
            if (keysWithFailedWrite.has(key)) await AsyncStorage.setItem(MANIFEST_FLUSH_KEY, '1');
            keysWithFailedWrite.delete(key);
        } catch (error) {
            keysWithFailedWrite.add(key);
            throw error;
        }
    }

    return { getItem, setItem };
}
