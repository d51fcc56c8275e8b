/** The preview's files: saving is a download, and picking is an `<input type="file">`. */

import type { PickedFile } from '../src/services';

export async function saveFile(fileName: string, text: string): Promise<boolean> {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([text], { type: 'application/json' }));
    link.download = fileName;
    link.click();
    URL.revokeObjectURL(link.href);
    return true;
}

export async function pickFile(): Promise<PickedFile | null> {
    const input = Object.assign(document.createElement('input'), { type: 'file', hidden: true });
    document.body.append(input);
    await new Promise((resolve) => {
        input.addEventListener('change', resolve);
        input.addEventListener('cancel', resolve);
        input.click();
    });
    input.remove();
    return input.files?.[0] ?? null;
}
