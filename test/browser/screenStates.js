/** Every screen, dialog and empty state, with the steps that reach it. */

import { buildBackupText, buildReport } from '../support/reports';

const LONG_NAME = 'Tongariro Northern Circuit via Ōtūrere and Waihohonu Streams';
const FULL_NOTE = 'Knee deep above the tarn, and the markers are buried. '.repeat(6).slice(0, 280);

const reports = [
    buildReport({ trailName: 'Lake 22', date: '2025-12-27', condition: 'icy', note: 'Icy steps' }),
    buildReport({ trailName: 'Alder Creek', date: '2026-01-03', condition: 'snowy' }),
    buildReport({ date: '2026-05-02', condition: 'clear' }),
    buildReport({ note: 'Fallen branch' }),
    buildReport({ trailName: LONG_NAME, condition: 'overgrown', note: FULL_NOTE }),
];

function createTabState(tabName, values) {
    return async (app) => {
        await app.openApp(values);
        await app.openTab(tabName);
    };
}

const showReports = createTabState('reports', { reports });

async function showEditReport(app) {
    await app.openApp({ reports });
    await app.getCards(LONG_NAME).click();
}

async function showTrail(app) {
    await app.openApp({ reports });
    await app.openTrail('Pine Ridge');
}

function createSearchState(showList, searchText, expectedButton) {
    return async (app) => {
        await showList(app);
        await app.getInput('Search reports').fill(searchText);
        await app.getButton(expectedButton).waitFor();
    };
}

function createBackupState(fileContents) {
    return async (app) => {
        await app.openApp({ reports });
        await app.getElement('open-backup').click();
        if (fileContents) await app.pickFile(fileContents);
    };
}

async function showReadFailure(app) {
    await app.page.addInitScript(() => {
        const { getItem } = Storage.prototype;
        Storage.prototype.getItem = function failFirstRead(key) {
            if (key !== 'reports') return getItem.call(this, key);
            Storage.prototype.getItem = getItem;
            throw new Error('injected read failure');
        };
    });
    await app.openApp({ reports: [buildReport()] });
}

export async function showRenderFailure(app) {
    await app.openApp({ reports: [buildReport()] });
    const originalFormatter = await app.page.evaluateHandle(() => {
        const { DateTimeFormat } = Intl;
        Intl.DateTimeFormat = function throwError() {
            throw new Error('injected render failure');
        };
        return DateTimeFormat;
    });
    await app.openTab('trails');
    await app.getText('Something went wrong').waitFor();
    await originalFormatter.evaluate((formatter) => void (Intl.DateTimeFormat = formatter));
}

export const SCREEN_STATES = {
    'empty Dashboard': createTabState('dashboard'),
    'empty Reports': createTabState('reports'),
    'empty Trails': createTabState('trails'),
    Dashboard: createTabState('dashboard', { reports }),
    'Dashboard with a five-digit total': (app) => app.openApp({}, '?sample=10000'),
    'Add Report': createTabState('add', { reports }),
    'Add Report with errors': async (app) => {
        await createTabState('add')(app);
        await app.getInput('Trail name').fill(`${LONG_NAME} Loop`);
        await app.tapDisabledSave();
    },
    Reports: showReports,
    'Reports filtered to a trail': async (app) => {
        await app.openApp({ reports: reports.slice(-1) });
        await app.openTrail(LONG_NAME);
    },
    'Reports with no match': createSearchState(showReports, 'avalanche', 'Clear'),
    'a match and a filter offer': createSearchState(showReports, 'icy', 'Show 1 Icy report'),
    'matches that a filter hides': createSearchState(showTrail, 'tarn', 'Search all reports'),
    'one month of a trail': async (app) => {
        await showTrail(app);
        await app.getElement('month-5').click();
    },
    'merge dialog': async (app) => {
        await showTrail(app);
        await app.getButton('Rename trail').click();
        await app.getInput('New name').fill('Lake 22');
    },
    'draft question': async (app) => {
        await createTabState('add', { reports })(app);
        await app.getRadio('Icy').click();
        await app.openTab('dashboard');
        await app.getElement('quick-add').click();
    },
    Backup: createBackupState(),
    'restore dialog': createBackupState(buildBackupText([buildReport()])),
    'refused file': createBackupState('Shopping list'),
    'undo snackbar': async (app) => {
        await showReports(app);
        await app.dragCard(app.getCards(LONG_NAME));
        await app.getButton('Undo').waitFor();
    },
    Trails: createTabState('trails', { reports }),
    'Edit Report': showEditReport,
    'delete dialog': async (app) => {
        await showEditReport(app);
        await app.getButton('Delete').click();
    },
    'discard dialog': async (app) => {
        await showEditReport(app);
        await app.getRadio('Icy').click();
        await app.getButton('Back').click();
    },
    'deleted report': async (app) => {
        await showReports(app);
        // The paused clock holds the card mid-slide, where the keyboard can still open it.
        await app.pauseClock();
        await app.dragCard(app.getCards(LONG_NAME));
        await app.getCards(LONG_NAME).press('Enter');
        await app.page.clock.resume();
        await app.getText('This report was deleted').waitFor();
    },
    'write failure': async (app) => {
        await app.openApp({ reports });
        await app.failWrites();
        await app.addReport({ trailName: LONG_NAME, note: FULL_NOTE });
    },
    'damage notice': (app) => app.openApp({ reports: [...reports, 1, 2] }),
    'read failure': showReadFailure,
    'newer schema': (app) => app.openApp({ meta: { schemaVersion: 2 } }),
    'render failure': showRenderFailure,
};
