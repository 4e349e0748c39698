import {act, screen} from '@testing-library/react-native';
import {getFood} from '../../../src/data/foods';
import {advanceTime, getScreen, renderApp} from '../../app/renderApp';
import {getStoredSession, getTargetFood, pressControl, waitForAdvance} from '../../app/userActions';
import {speakCorrectAnswers, speakTranscript} from '../../app/voiceActions';
import {createClearedLevels} from '../../fixtures/createClearedLevels';

function renderVoiceApp(records = {}) {
    return renderApp({profile: {lastPlayedTrack: 'voice'}, ...records});
}

async function startVoiceLevel({microphoneStatus = 'undetermined', records = {}} = {}) {
    const services = await renderVoiceApp(records);
    Object.assign(services.permissions, {microphoneStatus});
    await pressControl(/^Continue Level/);
    return services;
}

async function startListening() {
    const services = await startVoiceLevel();
    await pressControl('Speak');
    return services;
}

describe('attempts', () => {
    it('listens after a tap on the microphone', async () => {
        const services = await startListening();

        expect(services.speechRecognizer.isListening).toBe(true);
        expect(getScreen().getByText('I’m listening...')).toBeOnTheScreen();
    });

    it('stops the speech before it listens', async () => {
        const services = await startVoiceLevel();
        services.speechSynthesizer.holdUtterances();
        await pressControl('Listen: Say its name!');

        await pressControl('Speak');

        expect(services.speechSynthesizer.isSpeaking).toBe(false);
    });

    it('disables the speaker while listening', async () => {
        await startListening();

        expect(getScreen().getByLabelText('Listen: Say its name!')).toBeDisabled();
    });

    it('does not listen when it is paused before the speech has stopped', async () => {
        const services = await startVoiceLevel();
        jest.spyOn(services.speechSynthesizer, 'stopSpeaking').mockReturnValue(
            new Promise(resolve => setTimeout(resolve, 500)),
        );

        await pressControl('Speak');
        await pressControl('Pause');

        expect(services.speechRecognizer.requestedLanguages).toEqual([]);
    });

    it('stays silent when a miss arrives in the same frame as a pause', async () => {
        const services = await startVoiceLevel();
        services.speechRecognizer.scriptLateTranscripts(1000, 'tractor');
        await pressControl('Speak');

        await act(async () => {
            await jest.advanceTimersByTimeAsync(1000);
            services.appLifecycle.emitState('background');
        });

        expect(services.speechSynthesizer.spokenTexts).toEqual(['Say its name!']);
    });

    it('shows what was heard as plain text', async () => {
        const services = await startVoiceLevel();

        await speakTranscript(services, '<b>{{count}}</b> $t(home.settings)');

        expect(getScreen().getByText('<b>{{count}}</b> $t(home.settings)')).toBeOnTheScreen();
    });

    it('offers a second try after a miss', async () => {
        const services = await startVoiceLevel();

        await speakTranscript(services, 'tractor');

        expect(getScreen().getByText('Try 2 of 2')).toBeOnTheScreen();
        expect(getStoredSession(services).answers).toEqual([]);
    });

    it('reveals and speaks the name after two failed attempts', async () => {
        const services = await startVoiceLevel();
        const {id, names} = getTargetFood(services);

        await speakTranscript(services, 'tractor');
        await speakTranscript(services, 'rocket');

        expect(getStoredSession(services).answers).toMatchObject([{foodId: id, correct: false}]);
        expect(getScreen().getByTestId('feedback')).toHaveTextContent(names.en, {exact: false});
        expect(services.speechSynthesizer.spokenTexts.at(-1)).toBe(names.en);
    });

    it("never ends the next attempt with a cancelled attempt's late result", async () => {
        const services = await startVoiceLevel();
        services.speechRecognizer.scriptLateTranscripts(3000, 'tractor');
        await pressControl('Speak');
        await pressControl('Pause');
        await pressControl('Resume');
        await pressControl('Speak');

        await advanceTime(3000);

        expect(getScreen().getByText('I’m listening...')).toBeOnTheScreen();
    });

    it('never answers a later question with a late result', async () => {
        const services = await startVoiceLevel();
        const [firstName, secondName] = getStoredSession(services).questionIds.map(id => getFood(id).names.en);
        services.speechRecognizer.scriptLateTranscripts(6000, secondName);
        await pressControl('Speak');
        await pressControl('Pause');
        await pressControl('Resume');
        await speakTranscript(services, firstName);
        await waitForAdvance();
        await pressControl('Speak');

        await advanceTime(3000);

        expect(getStoredSession(services).answers).toHaveLength(1);
        expect(getScreen().getByText('I’m listening...')).toBeOnTheScreen();
    });
});

describe('the microphone is released', () => {
    it('on pause, which uses no attempt', async () => {
        const services = await startListening();

        await pressControl('Pause');
        expect(services.speechRecognizer.isListening).toBe(false);

        await pressControl('Resume');
        expect(services.speechRecognizer.isListening).toBe(false);
        expect(getScreen().getByText('Try 1 of 2')).toBeOnTheScreen();
    });

    it('in the background', async () => {
        const services = await startListening();

        await act(async () => services.appLifecycle.emitState('background'));

        expect(services.speechRecognizer.isListening).toBe(false);
    });

    it('when the screen unmounts', async () => {
        const services = await startListening();

        screen.unmount();

        expect(services.speechRecognizer.isListening).toBe(false);
    });

    it('on timeout, which uses an attempt', async () => {
        const services = await startVoiceLevel();
        services.speechRecognizer.scriptTimeout();
        await pressControl('Speak');

        await advanceTime(5000);

        expect(services.speechRecognizer.isListening).toBe(false);
        expect(getScreen().getByText('I didn’t hear that')).toBeOnTheScreen();
        expect(getScreen().getByText('Try 2 of 2')).toBeOnTheScreen();
    });
});

describe('permission', () => {
    it('disables the microphone while the system dialog is open', async () => {
        const services = await renderVoiceApp();
        jest.spyOn(services.permissions, 'requestMicrophone').mockReturnValue(new Promise(() => {}));

        await pressControl(/^Continue Level/);

        expect(getScreen().getByText('May I listen?')).toBeOnTheScreen();
        expect(getScreen().getByLabelText('Speak')).toBeDisabled();
    });

    it('is requested on the first question only', async () => {
        const services = await startVoiceLevel();

        await speakCorrectAnswers(services, 1);

        expect(services.permissions.requestCount).toBe(1);
    });

    it('resumes the question once granted in the system settings', async () => {
        const services = await startVoiceLevel({microphoneStatus: 'denied'});
        await pressControl('Open Settings');
        await act(async () => services.appLifecycle.emitState('background'));

        services.permissions.microphoneStatus = 'granted';
        await act(async () => services.appLifecycle.emitState('active'));

        expect(services.permissions.openSettingsCount).toBe(1);
        expect(getScreen().getByLabelText('Speak')).toBeEnabled();
    });

    it('offers the first uncleared Image level when denied', async () => {
        const records = {levelProgress: createClearedLevels('image', [3])};
        const services = await startVoiceLevel({microphoneStatus: 'denied', records});

        await pressControl('Play the Image Quiz');

        expect(getScreen().getByRole('heading', {name: 'What is this?'})).toBeOnTheScreen();
        expect(services.storage.getRecord('sessions')).toMatchObject([
            {levelRef: 'voice-1', status: 'abandoned'},
            {levelRef: 'image-2', status: 'active'},
        ]);
    });
});

it.each([
    ['unsupportedLanguage', 'Not available in this language'],
    ['network', 'Voice quiz needs a connection'],
] as const)('explains the error %s and offers the Image track', async (error, expectedTitle) => {
    const services = await startVoiceLevel();
    services.speechRecognizer.scriptError(error);

    await pressControl('Speak');

    expect(getScreen().getByText(expectedTitle)).toBeOnTheScreen();
    expect(getScreen().getByLabelText('Play the Image Quiz')).toBeEnabled();
});
