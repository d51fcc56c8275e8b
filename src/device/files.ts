/** Saving and picking a file through the system's pickers, which need no permission. */

import { Directory, File } from 'expo-file-system';
import { Platform } from 'react-native';

import type { PickedFile } from '../services';

// Android's code, then iOS's.
const CANCEL_ERROR_CODES = ['ERR_PICKER_CANCELLED', 'ERR_FILE_PICKING_CANCELLED'];
// Android 11 and later refuse the storage root and Download, where the picker would start.
const INITIAL_DIRECTORY_URI = Platform.select({
    android: 'content://com.android.externalstorage.documents/document/primary%3ADocuments',
});

async function pickDirectory(): Promise<Directory | null> {
    try {
        return await Directory.pickDirectoryAsync(INITIAL_DIRECTORY_URI);
    } catch (error) {
        if (CANCEL_ERROR_CODES.includes((error as { code: string }).code)) return null;
        throw error;
    }
}

export async function saveFile(fileName: string, text: string): Promise<boolean> {
    const directory = await pickDirectory();
    if (!directory) return false;
    // Always a new file, because Android may not truncate an old one. If `fileName` exists, iOS
    // throws and Android numbers the name.
    const file = directory.createFile(fileName, 'application/json');
    try {
        file.write(text);
        if ((await file.text()) !== text) {
            throw new Error(`${fileName} differs from text when read back`);
        }
    } catch (error) {
        // A partial file must not be mistaken for a backup.
        file.delete();
        throw error;
    }
    return true;
}

async function readText(file: File): Promise<string> {
    // On iOS, `text` rejects a whole file for one invalid byte, as in a backup that was cut short.
    return Platform.OS === 'ios' ? new TextDecoder().decode(await file.bytes()) : file.text();
}

export async function pickFile(): Promise<PickedFile | null> {
    // Filtering by 'application/json' greys the file out on some Android phones.
    const { result } = await File.pickFileAsync({ mimeTypes: ['*/*'] });
    return result && { size: result.size, text: () => readText(result) };
}
