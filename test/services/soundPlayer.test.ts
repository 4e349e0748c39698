import {createCallbackMethod, flushPromises, setPlatform, soundModule} from './nativeModules';
import {Image} from 'react-native';
import {createSoundPlayer} from '../../src/services/native/createSoundPlayer';

jest.mock('../../src/services/soundAssets', () => ({SOUND_ASSETS: {correct: 0, wrong: 1, finish: 2}}));

const ASSET_URIS = ['file:///App/correct.wav', 'file:///App/wrong.wav', 'file:///App/finish.wav'];

async function loadSoundPlayer() {
    const soundPlayer = createSoundPlayer();
    await flushPromises();
    return soundPlayer;
}

beforeEach(() => {
    jest.useFakeTimers();
    jest.clearAllMocks();
    jest.spyOn(Image, 'resolveAssetSource').mockImplementation(asset => ({
        uri: ASSET_URIS[Number(asset)],
        width: 0,
        height: 0,
        scale: 1,
    }));
    soundModule.prepare.mockImplementation(createCallbackMethod(null, {duration: 0.5}));
    soundModule.stop.mockImplementation(createCallbackMethod());
});

it('plays the file of the requested sound', async () => {
    const soundPlayer = await loadSoundPlayer();
    const [, expectedPlayerKey] = soundModule.prepare.mock.calls.find(([uri]) => uri === 'file:///App/wrong.wav');

    soundPlayer.playSound('wrong');
    await flushPromises();

    expect(soundModule.play).toHaveBeenCalledWith(expectedPlayerKey, expect.any(Function));
});

it('stops a sound before playing it', async () => {
    const soundPlayer = await loadSoundPlayer();

    soundPlayer.playSound('correct');
    await flushPromises();

    expect(soundModule.stop.mock.invocationCallOrder[0]).toBeLessThan(soundModule.play.mock.invocationCallOrder[0]);
});

it('ignores a sound that failed to load', async () => {
    soundModule.prepare.mockImplementation(createCallbackMethod({code: -1, message: 'resource not found'}));
    const soundPlayer = await loadSoundPlayer();

    soundPlayer.playSound('correct');
    await flushPromises();

    expect(soundModule.play).not.toHaveBeenCalled();
});

it.each([
    ['android', true],
    ['ios', false],
] as const)('sets the Playback category on %s with mixWithOthers %s', async (platform, expectedMixWithOthers) => {
    setPlatform(platform);

    await loadSoundPlayer();

    expect(soundModule.setCategory).toHaveBeenCalledWith('Playback', expectedMixWithOthers);
});
