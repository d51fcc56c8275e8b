/** Runs Backup on the phone's own file code, over the in-memory file system that Expo ships. */

import { Directory, File, Paths } from 'expo-file-system';
import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { pickFile, saveFile } from '../../src/device/files';
import { createMemoryStorage } from '../support/memoryStorage';
import { advanceTime, pressButton, pressTestId, renderApp, restartApp } from '../support/renderApp';
import { buildBackupText, buildReports, NOW } from '../support/reports';
import { expectNoText, expectText, STORAGE_FAILURE_MESSAGE } from '../support/screenContents';

const CANCEL_ERROR = {
    code: Platform.select({ android: 'ERR_PICKER_CANCELLED', ios: 'ERR_FILE_PICKING_CANCELLED' }),
};
const FILE_NAME = 'cairnbook-2026-05-20-120000.json';

const pickDirectory = jest.spyOn(Directory, 'pickDirectoryAsync');
const pickDocument = jest.spyOn(File, 'pickFileAsync');
const directory = new Directory(Paths.document, 'backups');
const reports = buildReports(10, { note: 'Мост смыло 🥾' });

function renderWithFiles(storage) {
    return renderApp(storage, { saveFile, pickFile });
}

async function pickFileWith(contents) {
    // The name has no extension.
    const file = directory.createFile('journal', null);
    file.write(contents);
    pickDocument.mockResolvedValueOnce({ result: file, canceled: false });
    await pressButton('Restore from a file');
}

function expectFact(label, value) {
    expect(screen.getByText(label).parent.parent.parent).toHaveTextContent(`${label}${value}`);
}

beforeEach(() => {
    directory.create();
    pickDirectory.mockResolvedValue(directory);
});

afterEach(() => directory.delete());

describe('saving', () => {
    let storage;

    beforeEach(async () => {
        storage = createMemoryStorage({ reports });
        await renderWithFiles(storage);
        await pressButton('Backup, 10 reports not backed up');
    });

    test('writes the file to the chosen directory', async () => {
        await pressButton('Save a backup');
        expectText('Backup saved');
        expect((await new File(directory, FILE_NAME).json()).reports).toEqual(reports);
    });

    test("clears the Dashboard's dot, also after a restart", async () => {
        await pressButton('Save a backup');
        await restartApp(storage);
        expect(screen.getByTestId('open-backup')).toHaveAccessibleName('Backup');
    });

    test('says and records nothing when it is cancelled', async () => {
        pickDirectory.mockRejectedValueOnce(CANCEL_ERROR);
        await pressButton('Save a backup');
        expectNoText(/saved$/);
        expectFact('Last backup', 'Never');
    });

    test.each([
        [
            'fails',
            'write',
            () => {
                throw new Error('No space left on device');
            },
        ],
        ['leaves zero bytes', 'write', () => {}],
        [
            'reads back with old bytes at its end',
            'text',
            async function readText() {
                return `${this.textSync()}]}`;
            },
        ],
    ])(
        'a write that %s is reported, and leaves no file',
        async (_description, methodName, implementation) => {
            jest.spyOn(File.prototype, methodName).mockImplementationOnce(implementation);
            await pressButton('Save a backup');
            expectText('The backup wasn’t saved');
            expectFact('Last backup', 'Never');
            expect(directory.list()).toEqual([]);
        },
    );

    test('never overwrites an existing file', async () => {
        const existingFile = directory.createFile(FILE_NAME, null);
        existingFile.write('Earlier backup');
        await pressButton('Save a backup');
        expect(await existingFile.text()).toBe('Earlier backup');
    });
});

describe('on a new phone', () => {
    let storage;

    beforeEach(async () => {
        ({ storage } = await renderWithFiles());
        await pressButton('Restore a backup');
    });

    test('three taps restore the journal', async () => {
        await pickFileWith(`\ufeff${buildBackupText(reports)}`);
        await pressTestId('dialog-confirm');
        expect(storage.readJson('reports')).toEqual(reports);
    });

    test("the file's time becomes that of the last backup", async () => {
        await pickFileWith(
            buildBackupText(reports, { exportedAt: new Date(2026, 0, 3, 12).getTime() }),
        );
        await pressTestId('dialog-confirm');
        expectFact('Last backup', 'Jan 3');
        expectFact('New or changed since', '0 reports');
    });

    test('the picker offers files of every type', async () => {
        await pickFileWith('');
        expect(pickDocument).toHaveBeenCalledWith({ mimeTypes: ['*/*'] });
    });

    test('cancelling the picker says nothing', async () => {
        pickDocument.mockResolvedValueOnce({ result: null, canceled: true });
        await pressButton('Restore from a file');
        expect(screen.queryByTestId('dialog-confirm')).toBeNull();
    });

    test('a file cut inside a character offers its complete reports', async () => {
        const bytes = Buffer.from(buildBackupText(reports));
        await pickFileWith(bytes.subarray(0, bytes.lastIndexOf('🥾') + 2));
        expectText(/It holds 9 complete reports/);
    });

    test('a file that cannot be read says so', async () => {
        jest.spyOn(
            File.prototype,
            Platform.select({ ios: 'bytes', android: 'text' }),
        ).mockRejectedValueOnce(new Error('File is not downloaded'));
        await pickFileWith(buildBackupText(reports));
        expectText('That file couldn’t be opened');
    });

    describe('a restore of two shards', () => {
        beforeEach(() => pickFileWith(buildBackupText(buildReports(1250))));

        test('shows its progress on slow storage', async () => {
            storage.getWriteDelay = (key) => (key === 'reports.1' ? 1000 : 0);
            await pressTestId('dialog-confirm');
            await advanceTime(500);
            expect(screen.getByLabelText('Restoring')).toHaveAccessibilityValue({ now: 80 });
        });

        test('that fails names the cause once', async () => {
            storage.shouldFailWrite = () => true;
            await pressTestId('dialog-confirm');
            expect(screen.getAllByText(STORAGE_FAILURE_MESSAGE)).toHaveLength(1);
        });

        test('that fails part-way says so, and finishes on a retry', async () => {
            storage.shouldFailWrite = (key) => key === 'reports.1';
            await pressTestId('dialog-confirm');
            expectText('The restore didn’t finish');
            storage.shouldFailWrite = () => false;
            await pressButton('Try again');
            expectFact('In your journal', '1,250 reports');
        });
    });
});

test('a restore first says what would happen, and changes nothing', async () => {
    const { storage } = await renderWithFiles(
        createMemoryStorage({ reports: reports.slice(0, 6) }),
    );
    await pressTestId('open-backup');
    const editedReports = reports.slice(0, 2).map((report) => ({ ...report, updatedAt: NOW }));
    await pickFileWith(buildBackupText([...editedReports, ...reports.slice(3), null]));
    expectFact('New', 4);
    expectFact('Updated', 2);
    expectFact('Already here', 3);
    expectFact('Unreadable', 1);
    expect(storage.writtenKeys).toEqual(['meta']);
});
