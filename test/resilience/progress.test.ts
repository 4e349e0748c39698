import fc from 'fast-check';
import {runScenario} from './runScenario';
import {scenarioArbitrary} from './scenarioArbitrary';

jest.useFakeTimers();
// The default bias makes the first runs short, and most of their sessions would not finish.
fc.configureGlobal({unbiased: true});

describe('across random play, kills, corrupt values and rejected reads', () => {
    it('never has a negative balance', async () => {
        const property = fc.asyncProperty(scenarioArbitrary, async scenario => {
            for (const {balances} of await runScenario(scenario)) {
                expect(balances.filter(balance => balance < 0)).toEqual([]);
            }
        });
        await fc.assert(property, {seed: 1, numRuns: 12});
    });

    it('credits each finish and debits each hint exactly once', async () => {
        const property = fc.asyncProperty(scenarioArbitrary, async scenario => {
            for (const {balances, expectedBalances} of await runScenario(scenario)) {
                expect(balances).toEqual(expectedBalances);
            }
        });
        await fc.assert(property, {seed: 2, numRuns: 8});
    });

    it('loads exactly the validly stored progress at every launch', async () => {
        const property = fc.asyncProperty(scenarioArbitrary, async scenario => {
            for (const {loadedRecords, expectedRecords} of await runScenario(scenario)) {
                expect(loadedRecords).toMatchObject(expectedRecords);
            }
        });
        await fc.assert(property, {seed: 3, numRuns: 30});
    });
});
