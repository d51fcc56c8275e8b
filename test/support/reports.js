/** Test data: a fixed "now", and valid reports with overridable fields. */

export const TODAY = '2026-05-20';
export const NOW = new Date(2026, 4, 20, 12).getTime();

export function buildFields(overrides = {}) {
    return { trailName: 'Pine Ridge', date: TODAY, condition: 'muddy', note: null, ...overrides };
}

let sequenceNumber = 0;

/** Each call returns a report with a new id and a later createdAt. */
export function buildReport(overrides = {}) {
    sequenceNumber += 1;
    const fields = buildFields(overrides);
    return {
        id: `00000000-0000-4000-8000-${String(sequenceNumber).padStart(12, '0')}`,
        trailKey: String(fields.trailName).toLowerCase(),
        createdAt: 1_700_000_000_000 + sequenceNumber,
        updatedAt: 1_700_000_000_000 + sequenceNumber,
        deletedAt: null,
        ...fields,
    };
}

export function buildReports(reportCount, overrides = {}) {
    return Array.from({ length: reportCount }, () => buildReport(overrides));
}

/** Returns reports for the trails T00, T01 and so on, which Reports lists in that order. */
export function buildNumberedReports(reportCount) {
    return Array.from({ length: reportCount }, (_, index) =>
        buildReport({
            trailName: `T${String(index).padStart(2, '0')}`,
            createdAt: reportCount - index,
        }),
    );
}

export function buildBackupText(reports, overrides = {}) {
    return JSON.stringify({
        app: 'cairnbook',
        schemaVersion: 1,
        exportedAt: NOW - 1000,
        reports,
        ...overrides,
    });
}
