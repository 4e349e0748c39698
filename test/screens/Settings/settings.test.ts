import {act, screen} from '@testing-library/react-native';
import {version} from '../../../package.json';
import {getFoodImage} from '../../../src/data/foodImages';
import {advanceTime, getScreen, renderApp} from '../../app/renderApp';
import {openSettings, selectSetting} from '../../app/settingsActions';
import {pressControl, pressSystemBack} from '../../app/userActions';

async function renderSettings(profile = {}) {
    const services = await renderApp({profile});
    await openSettings();
    return services;
}

it('applies a new UI language at once to every screen that is already open', async () => {
    await renderSettings();

    await selectSetting(/^App language/, '日本語');

    const expectedFont = {fontFamily: 'RoundedMplus1c-Bold'};
    const languageScreenTitle = getScreen().getByText('アプリの言語');
    const settingsRowTitle = screen.getByText('記録をリセット');
    const homeButtonTitle = screen.getByText('つづきから');
    expect(languageScreenTitle).toHaveStyle(expectedFont);
    expect(settingsRowTitle).toHaveStyle(expectedFont);
    expect(homeButtonTitle).toHaveStyle(expectedFont);
});

it('shows a new target language at once on Home, under Settings', async () => {
    await renderSettings();

    await selectSetting(/^Learning/, '한국어');

    expect(screen.getByLabelText('Learning 한국어')).toBeOnTheScreen();
});

it('previews the selected image style', async () => {
    await renderSettings();

    await selectSetting(/^Pictures/, 'Toy');

    const previewImage = getScreen().getByTestId('food-orange', {includeHiddenElements: true});
    expect(previewImage).toHaveProp('source', getFoodImage('orange', 'toy'));
});

it('turns the sound off', async () => {
    const services = await renderSettings();

    await pressControl('Sound');

    expect(getScreen().getByRole('switch')).not.toBeChecked();
    expect(services.storage.getRecord('profile').soundOn).toBe(false);
});

it('speaks a target-language sample at the new voice speed, even with sound off', async () => {
    const services = await renderSettings({targetLanguage: 'es', soundOn: false});

    await pressControl('Slower voice');

    expect(services.speechSynthesizer.utterances).toEqual([{text: 'Fresa', language: 'es', rate: 0.75}]);
});

it.each([
    [0.5, 'Slower voice'],
    [1.5, 'Faster voice'],
])('at the voice speed %d, disables "%s"', async (voiceRate, buttonLabel) => {
    await renderSettings({voiceRate});

    expect(getScreen().getByLabelText(buttonLabel)).toBeDisabled();
});

describe('without a voice for the target language', () => {
    let services;

    beforeEach(async () => {
        services = await renderApp({profile: {targetLanguage: 'ko'}});
        services.speechSynthesizer.removeVoice('ko');
        await openSettings();
    });

    it('shows a notice', () => {
        expect(getScreen().getByText(/has no voice/)).toBeOnTheScreen();
    });

    it('removes the notice on return from installing the voice', async () => {
        jest.spyOn(services.speechSynthesizer, 'hasVoice').mockResolvedValue(true);

        await act(async () => services.appLifecycle.emitState('active'));

        expect(getScreen().queryByText(/has no voice/)).toBeNull();
    });
});

it('keeps the progress when the reset is cancelled', async () => {
    const services = await renderSettings({coins: 37});
    await pressControl('Reset Progress');

    await pressControl('Cancel');

    expect(getScreen().queryByText('Start over?')).toBeNull();
    expect(services.storage.getRecord('profile').coins).toBe(37);
});

it('does not take the second tap of a double tap as the confirmation of a reset', async () => {
    const services = await renderSettings({coins: 37});
    await pressControl('Reset Progress');

    await pressControl('Reset');

    expect(services.storage.getRecord('profile').coins).toBe(37);
});

it('states the package version in About', async () => {
    await renderSettings();

    await pressControl('About and privacy');

    expect(getScreen().getByText(`Version ${version}`)).toBeOnTheScreen();
});

it('closes only the reset dialog on the system Back button', async () => {
    await renderSettings();
    await pressControl('Reset Progress');

    pressSystemBack();
    await advanceTime(0);

    expect(getScreen().getByRole('heading', {name: 'Settings'})).toBeOnTheScreen();
});

it('returns to Home on the system Back button', async () => {
    await renderSettings();

    pressSystemBack();
    await advanceTime(0);

    expect(getScreen().getByRole('heading', {name: 'Peekaberry'})).toBeOnTheScreen();
});

it('announces the voice speed only after it changes', async () => {
    const services = await renderSettings();

    await pressControl('Faster voice');

    expect(services.accessibility.announcements.filter(text => text.endsWith('×'))).toEqual(['1.25×']);
});
