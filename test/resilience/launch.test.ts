import {cleanup} from '@testing-library/react-native';
import fc from 'fast-check';
import {loadStore} from '../../src/store/loadStore';
import {selectCoins} from '../../src/store/profileSelectors';
import {selectContinueLevel} from '../../src/store/progressSelectors';
import {getScreen, launchApp} from '../app/renderApp';
import {playSession} from '../store/storeHelpers';
import {createFaultyServices, faultyEntriesArbitrary} from './faultyStorage';

describe('with any corrupt or unreadable records', () => {
    it('launches to Home, with a valid balance and level', async () => {
        const property = fc.asyncProperty(faultyEntriesArbitrary, async entries => {
            await launchApp(createFaultyServices(entries));

            expect(getScreen().getByLabelText(/^\d+ coins?$/)).toBeOnTheScreen();
            expect(getScreen().getByLabelText(/^Continue Level, (Image|Voice)\D+[1-8]$/)).toBeOnTheScreen();
        });
        await fc.assert(property.afterEach(cleanup), {seed: 1, numRuns: 15});
    });

    it('plays Continue Level to its finish', async () => {
        const property = fc.asyncProperty(faultyEntriesArbitrary, async entries => {
            const store = await loadStore(createFaultyServices(entries));
            const initialCoinCount = selectCoins(store.getState());

            playSession(store, {kind: 'level', ...selectContinueLevel(store.getState())}, 1);

            expect(selectCoins(store.getState()) - initialCoinCount).toBe(1);
        });
        await fc.assert(property, {seed: 2, numRuns: 40});
    });
});
