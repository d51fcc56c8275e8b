import AsyncStorage from '@react-native-async-storage/async-storage';

import { createIosStorage } from '../../src/device/iosStorage';

let storage;

beforeEach(async () => {
    await AsyncStorage.clear();
    storage = createIosStorage();
});

test('a short value is padded past the inline threshold and still parses', async () => {
    await storage.setItem('reports', '[]');
    const value = await storage.getItem('reports');
    expect(value.length).toBeGreaterThan(1024);
    expect(JSON.parse(value)).toEqual([]);
});

describe('after a failed read', () => {
    beforeEach(async () => {
        AsyncStorage.getItem.mockRejectedValueOnce(new Error('Failed to read storage file.'));
        await expect(storage.getItem('reports')).rejects.toThrow('Failed to read');
    });

    test('null for that key is an error', async () => {
        await expect(storage.getItem('reports')).rejects.toThrow('after a failed read');
    });

    test('a value for that key is accepted', async () => {
        await AsyncStorage.setItem('reports', '[]');
        expect(await storage.getItem('reports')).toBe('[]');
    });
});

test('only the retry of a failed write forces a manifest write', async () => {
    AsyncStorage.setItem.mockRejectedValueOnce(new Error('Failed to write manifest file.'));
    await expect(storage.setItem('reports', '[]')).rejects.toThrow('Failed to write');
    await storage.setItem('reports', '[]');
    await storage.setItem('reports', '[]');
    const writtenKeys = AsyncStorage.setItem.mock.calls.map(([key]) => key);
    expect(writtenKeys).toEqual(['reports', 'reports', 'manifestFlush', 'reports']);
});
