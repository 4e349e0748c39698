import {changeSettings} from '../../src/store/profileSlice';
import {launchStore} from './storeHelpers';

it.each([
    [0.2, 0.5],
    [0.75, 0.75],
    [1.5000001, 1.5],
])('stores the voice rate %d as %d', async (voiceRate, expectedVoiceRate) => {
    const {store, storage} = await launchStore();

    store.dispatch(changeSettings({voiceRate}));

    expect(storage.getRecord('profile').voiceRate).toBe(expectedVoiceRate);
});
