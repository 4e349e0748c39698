import {emitNativeEvent, flushPromises, setPlatform, ttsModule} from './nativeModules';
import {createSpeechSynthesizer} from '../../src/services/native/createSpeechSynthesizer';
import type {SpeechSynthesizer, Utterance} from '../../src/services/SpeechSynthesizer';

let synthesizer: SpeechSynthesizer;

/** Returns a mock that is called when the utterance resolves. */
async function speakText(overrides: Partial<Utterance> = {}) {
    const onResolve = jest.fn();
    synthesizer.speakText({text: 'apple', language: 'en', rate: 1, ...overrides}).then(onResolve);
    await flushPromises();
    return onResolve;
}

async function emitUtteranceEvent(eventName: string, text: string) {
    emitNativeEvent(eventName, {utteranceId: text});
    await flushPromises();
}

function setVoiceLocales(...locales: string[]) {
    ttsModule.voices.mockResolvedValue(locales.map(language => ({language})));
}

function delayInitialization(delayMs: number) {
    ttsModule.getInitStatus.mockReturnValue(new Promise<void>(resolve => setTimeout(resolve, delayMs)));
}

function getSpokenTexts() {
    return ttsModule.speak.mock.calls.map(([text]) => text);
}

function setUpSynthesizer(platform: 'android' | 'ios') {
    jest.useFakeTimers();
    jest.resetAllMocks();
    setPlatform(platform);
    setVoiceLocales('en-GB', 'en-US', 'zh-CN');
    // As on Android, the utterance id depends on the text alone.
    ttsModule.speak.mockImplementation(async text => text);
    synthesizer = createSpeechSynthesizer();
}

describe.each(['android', 'ios'] as const)('speech synthesizer on %s', platform => {
    beforeEach(() => setUpSynthesizer(platform));

    it('resolves when the utterance finishes', async () => {
        const onResolve = await speakText();

        await emitUtteranceEvent('tts-finish', 'apple');

        expect(onResolve).toHaveBeenCalled();
    });

    it('stays pending when an earlier utterance finishes', async () => {
        await speakText({text: 'apple'});
        const onResolve = await speakText({text: 'pear'});

        await emitUtteranceEvent('tts-finish', 'apple');

        expect(onResolve).not.toHaveBeenCalled();
    });

    it('stays pending when an earlier utterance of the same text is cancelled', async () => {
        await speakText();
        const onResolve = await speakText();

        await emitUtteranceEvent('tts-cancel', 'apple');

        expect(onResolve).not.toHaveBeenCalled();
    });

    it('resolves an utterance that another replaces', async () => {
        const onResolve = await speakText({text: 'apple'});

        await speakText({text: 'pear'});

        expect(onResolve).toHaveBeenCalled();
    });

    it('resolves at the timeout when the engine reports no end', async () => {
        const onResolve = await speakText({text: 'apple'});

        await jest.advanceTimersByTimeAsync(4500);

        expect(onResolve).toHaveBeenCalled();
    });

    it('stops the engine on stopSpeaking', async () => {
        await speakText();
        ttsModule.stop.mockClear();

        synthesizer.stopSpeaking();
        await flushPromises();

        expect(ttsModule.stop).toHaveBeenCalledTimes(1);
    });

    it.each([
        {stopDelayMs: 100, expectedDelayMs: 100},
        {stopDelayMs: 60000, expectedDelayMs: 500},
    ])(
        'resolves stopSpeaking after $expectedDelayMs ms when the engine takes $stopDelayMs ms',
        async ({stopDelayMs, expectedDelayMs}) => {
            ttsModule.stop.mockReturnValue(new Promise<void>(resolve => setTimeout(resolve, stopDelayMs)));
            const startTime = Date.now();

            const delay = synthesizer.stopSpeaking().then(() => Date.now() - startTime);
            await jest.advanceTimersByTimeAsync(1000);

            await expect(delay).resolves.toBe(expectedDelayMs);
        },
    );

    it('prefers the default region of the language', async () => {
        await speakText({language: 'en'});

        expect(ttsModule.setDefaultLanguage).toHaveBeenCalledWith('en-US');
    });

    it('uses the voice of another region when the default is missing', async () => {
        setVoiceLocales('en-US', 'es-MX');

        await speakText({text: 'manzana', language: 'es'});

        expect(ttsModule.setDefaultLanguage).toHaveBeenCalledWith('es-MX');
    });

    it('stays silent in a language without a voice after speaking another', async () => {
        await speakText({text: '苹果', language: 'zh'});

        await speakText({text: 'りんご', language: 'ja'});

        expect(getSpokenTexts()).toEqual(['苹果']);
    });

    it('resolves at once in a language without a voice', async () => {
        const onResolve = await speakText({text: 'りんご', language: 'ja'});

        expect(onResolve).toHaveBeenCalled();
    });

    it.each([
        ['es', 'es-MX', true],
        ['zh', 'zh-TW', true],
        ['zh', 'zh-HK', false],
        ['ko', 'kok-IN', false],
    ] as const)('answers hasVoice(%s) with only a %s voice: %s', async (language, locale, expectedResult) => {
        setVoiceLocales(locale);

        await expect(synthesizer.hasVoice(language)).resolves.toBe(expectedResult);
    });
});

describe('Android speech engine', () => {
    beforeEach(() => setUpSynthesizer('android'));

    it('gets the rate untransformed', async () => {
        await speakText({rate: 1.5});

        expect(ttsModule.setDefaultRate).toHaveBeenCalledWith(1.5, true);
    });

    it('speaks only the latest utterance once it has initialised', async () => {
        delayInitialization(1000);
        await speakText({text: 'apple'});
        await speakText({text: 'pear'});

        await jest.advanceTimersByTimeAsync(1000);

        expect(getSpokenTexts()).toEqual(['pear']);
    });

    it('speaks nothing when stopped before it has initialised', async () => {
        delayInitialization(1000);
        await speakText();

        synthesizer.stopSpeaking();
        await jest.advanceTimersByTimeAsync(1000);

        expect(getSpokenTexts()).toEqual([]);
    });

    it('speaks although stop rejects during initialisation', async () => {
        ttsModule.stop.mockRejectedValue({code: 'not_ready'});

        await speakText();

        expect(getSpokenTexts()).toEqual(['apple']);
    });

    it('resolves on a synthesis error', async () => {
        const onResolve = await speakText();

        await emitUtteranceEvent('tts-error', 'apple');

        expect(onResolve).toHaveBeenCalled();
    });

    it('resolves at once when no engine is installed', async () => {
        ttsModule.getInitStatus.mockRejectedValue({code: 'no_engine'});

        const onResolve = await speakText();

        expect(onResolve).toHaveBeenCalled();
    });

    it('stays silent when it rejects the language', async () => {
        ttsModule.setDefaultLanguage.mockRejectedValue({code: 'lang_missing_data'});

        await speakText();

        expect(getSpokenTexts()).toEqual([]);
    });

    it('prefers an installed voice to the default region', async () => {
        ttsModule.voices.mockResolvedValue([{language: 'es-ES', notInstalled: true}, {language: 'es-US'}]);

        await speakText({text: 'manzana', language: 'es'});

        expect(ttsModule.setDefaultLanguage).toHaveBeenCalledWith('es-US');
    });

    it('does not count a network voice in hasVoice', async () => {
        ttsModule.voices.mockResolvedValue([{language: 'ja-JP', networkConnectionRequired: true}]);

        await expect(synthesizer.hasVoice('ja')).resolves.toBe(false);
    });
});

describe('iOS speech engine', () => {
    beforeEach(() => setUpSynthesizer('ios'));

    it('gets the rate on a scale where 0.5 is normal', async () => {
        await speakText({rate: 1.5});

        expect(ttsModule.setDefaultRate).toHaveBeenCalledWith(0.75, true);
    });

    it('gets no subscription to tts-error, which it does not support', () => {
        expect(ttsModule.addListener.mock.calls).toEqual([['tts-finish']]);
    });
});
