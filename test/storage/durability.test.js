import * as fc from 'fast-check';

import { JournalSimulation } from '../support/journalSimulation';
import { buildReports } from '../support/reports';

const RUN_COUNT = Number(process.env.DURABILITY_RUN_COUNT ?? 100);
const OPERATIONS_PER_RUN = 50;
const TIMEOUT_PER_RUN_MS = 1000;

// With 998 reports, a run crosses into the second shard.
const INITIAL_JOURNALS = { small: buildReports(2), nearlyFull: buildReports(998) };

const OPERATION_WEIGHTS = {
    addReport: 5,
    updateReport: 4,
    deleteReport: 5,
    undoDeletions: 3,
    closeUndoWindow: 2,
    killBeforeWrite: 1,
    killAfterWrite: 1,
};

const operationArbitrary = fc.record({
    name: fc.oneof(
        ...Object.entries(OPERATION_WEIGHTS).map(([name, weight]) => ({
            arbitrary: fc.constant(name),
            weight,
        })),
    ),
    targetIndex: fc.nat(30),
    // Settling fewer writes than were requested makes the next operation overlap this one.
    writeOutcomes: fc.array(fc.constantFrom(true, true, true, false), { maxLength: 2 }),
});

function expectModelMatch(simulation) {
    const serializeEntries = (entries) => entries.map(String).sort().join('\n');
    expect(serializeEntries(simulation.getActualEntries())).toBe(
        serializeEntries([...simulation.model.notesById]),
    );
}

async function runScenario(journalName, operations) {
    const simulation = new JournalSimulation(INITIAL_JOURNALS[journalName]);
    await simulation.launchApp();
    for (const { name, targetIndex, writeOutcomes } of operations) {
        await simulation[name](targetIndex);
        await simulation.applyResolvedActions();
        for (const isSuccessful of writeOutcomes) await simulation.settleWrite(isSuccessful);
        // A duplicated id would be reported as a bad row.
        expect(simulation.store.getState().badRowCount).toBe(0);
        if (simulation.pendingActions.length === 0) expectModelMatch(simulation);
    }
    await simulation.killBeforeWrite();
    expectModelMatch(simulation);
}

test(
    'overlapping operations, failures and kills never lose, duplicate or restore a report',
    async () => {
        const property = fc.asyncProperty(
            fc.constantFrom('small', 'small', 'small', 'nearlyFull'),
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
