import {CONFIRM_DELAY_MS} from '../../src/screens/Settings/Menu/ResetDialog';
import {advanceTime, getScreen, relaunchApp, renderApp} from '../app/renderApp';
import {openSettings, selectSetting} from '../app/settingsActions';
import {getStoredSession, getTargetFood, pressControl, startQuiz, waitForAdvance} from '../app/userActions';
import {speakTranscript} from '../app/voiceActions';
import {createClearedLevels} from '../fixtures/createClearedLevels';

it('check 7: "manzana" is correct for an apple once the target language is Spanish', async () => {
    const services = await renderApp();
    await openSettings();
    await selectSetting(/^Learning/, 'Español');
    await pressControl('Back');
    await pressControl('Close');
    await startQuiz('Say it Out Loud', 'Fruits', '20 questions');
    while (getTargetFood(services).id !== 'apple') {
        await speakTranscript(services, getTargetFood(services).names.es);
        await waitForAdvance();
    }

    await speakTranscript(services, 'manzana');

    expect(getStoredSession(services).answers.at(-1)).toMatchObject({foodId: 'apple', correct: true});
    expect(services.speechRecognizer.requestedLanguages.at(-1)).toBe('es');
});

it('check 12: Reset Progress relocks levels, restores 10 coins and keeps the language', async () => {
    const services = await renderApp({
        profile: {coins: 37, targetLanguage: 'es'},
        levelProgress: createClearedLevels('image', [3, 2]),
    });
    await openSettings();

    await pressControl('Reset Progress');
    await advanceTime(CONFIRM_DELAY_MS);
    await pressControl('Reset');
    await relaunchApp(services);

    const unlockedLevels = services.storage.getRecord('levelProgress').filter(level => level.unlocked);
    expect(unlockedLevels).toMatchObject([
        {track: 'image', number: 1, bestStars: 0},
        {track: 'voice', number: 1, bestStars: 0},
    ]);
    expect(getScreen().getByLabelText('10 coins')).toBeOnTheScreen();
    expect(getScreen().getByLabelText('Learning Español')).toBeOnTheScreen();
});
