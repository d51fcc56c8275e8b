import * as fc from 'fast-check';

import { JournalSimulation } from '../support/journalSimulation';
import { buildReports } from '../support/reports';

const RUN_COUNT = Number(process.env.DURABILITY_RUN_COUNT ?? 100);
const OPERATIONS_PER_RUN = 50;
const TIMEOUT_PER_RUN_MS = 1000;

const INITIAL_JOURNALS = {
    // A rename takes two writes, and can stop between them.
    twoShards: { reports: buildReports(2), 'reports.1': buildReports(2) },
    // New reports cross into the second shard.
    nearlyFull: { reports: buildReports(999) },
};

const OPERATION_WEIGHTS = {
    editDraft: 5,
    saveDraft: 5,
    discardDraft: 1,
    updateReport: 3,
    deleteReport: 4,
    renameTrail: 2,
    undoDeletions: 3,
    closeUndoWindow: 2,
    killBeforeWrite: 1,
    killAfterWrite: 1,
};
const OPERATIONS_WITH_TARGET = ['updateReport', 'deleteReport', 'renameTrail'];

function createWeightedArbitrary(weights) {
    return fc.oneof(
        ...Object.entries(weights).map(([name, weight]) => ({
            arbitrary: fc.constant(name),
            weight,
        })),
    );
}

const operationArbitrary = fc.record({
    name: createWeightedArbitrary(OPERATION_WEIGHTS),
    targetIndex: fc.nat(5),
    // Settling fewer writes than were requested makes the next operation overlap this one.
    writeOutcomes: fc.array(
        fc.record({
            isSuccessful: fc.constantFrom(true, true, true, false),
            isNewestFirst: fc.boolean(),
        }),
        { maxLength: 2 },
    ),
});

function serializeRows(rows) {
    return rows
        .map(({ id, trailName, note }) => `${id} ${trailName} ${note}`)
        .sort()
        .join('\n');
}

function expectModelMatch(simulation) {
    const { reports, draft, damage } = simulation.getState();
    const expectedRows = simulation.model.getRows().filter((row) => !row.isDeleted);
    expect(serializeRows(reports)).toBe(serializeRows(expectedRows));
    expect(simulation.finishedNotes.has(draft?.note)).toBe(false);
    // A duplicated id would be reported as damage.
    expect(damage).toBeNull();
}

async function runScenario(journalName, operations) {
    const simulation = new JournalSimulation(INITIAL_JOURNALS[journalName]);
    await simulation.launchApp();
    for (const { name, targetIndex, writeOutcomes } of operations) {
        const { reports } = simulation.getState();
        const target = reports[targetIndex % reports.length];
        if (target || !OPERATIONS_WITH_TARGET.includes(name)) await simulation[name](target);
        await simulation.applyResolvedActions();
        for (const outcome of writeOutcomes) await simulation.settleWrite(outcome);
        expectModelMatch(simulation);
    }
    await simulation.killBeforeWrite();
    expectModelMatch(simulation);
}

test(
    'overlapping writes, failures and kills never lose or double a report, or bring back a finished draft',
    async () => {
        const property = fc.asyncProperty(
            createWeightedArbitrary({ twoShards: 9, nearlyFull: 1 }),
            fc.array(operationArbitrary, {
                minLength: OPERATIONS_PER_RUN,
                maxLength: OPERATIONS_PER_RUN,
            }),
            runScenario,
        );
        await fc.assert(property, { seed: 20260520, numRuns: RUN_COUNT });
    },
    RUN_COUNT * TIMEOUT_PER_RUN_MS,
);
