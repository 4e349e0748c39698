import {createCallbackMethod, emitNativeEvent, flushPromises, setPlatform, voiceModule} from './nativeModules';
import type {Language} from '../../src/entities/Language';
import {createSpeechRecognizer} from '../../src/services/native/createSpeechRecognizer';

const recognizer = createSpeechRecognizer();

/** Returns a mock that receives the result of the attempt. */
async function startListening(language: Language = 'en') {
    const onResult = jest.fn();
    recognizer.startListening(language).then(onResult);
    await flushPromises();
    return onResult;
}

async function emitError(code: string, message = '') {
    emitNativeEvent('onSpeechError', {error: {code, message}});
    await flushPromises();
}

async function emitAndroidResult(transcripts: string[], {isFinal}: {isFinal: boolean}) {
    if (isFinal) {
        emitNativeEvent('onSpeechEnd', {error: false});
    }
    emitNativeEvent(isFinal ? 'onSpeechResults' : 'onSpeechPartialResults', {value: transcripts});
    await flushPromises();
}

async function emitIosResult(transcripts: string[], {isFinal}: {isFinal: boolean}) {
    emitNativeEvent('onSpeechResults', {value: transcripts.slice(0, 1)});
    emitNativeEvent('onSpeechPartialResults', {value: transcripts});
    emitNativeEvent('onSpeechRecognized', {isFinal});
    await flushPromises();
}

beforeEach(() => {
    jest.useFakeTimers();
    jest.clearAllMocks();
    voiceModule.startSpeech.mockImplementation(createCallbackMethod(false));
    voiceModule.destroySpeech.mockImplementation(createCallbackMethod(false));
    voiceModule.isSpeechAvailable.mockImplementation(createCallbackMethod(true, false));
});

afterEach(async () => {
    recognizer.cancelListening();
    await flushPromises();
});

describe.each([
    {platform: 'android', emitResult: emitAndroidResult},
    {platform: 'ios', emitResult: emitIosResult},
] as const)('speech recogniser on $platform', ({platform, emitResult}) => {
    beforeEach(() => setPlatform(platform));

    it('listens in the locale of the language', async () => {
        await startListening('zh');

        expect(voiceModule.startSpeech.mock.calls[0][0]).toBe('zh-CN');
    });

    it('resolves with every alternative of the final result', async () => {
        const onResult = await startListening();

        await emitResult(['pair', 'pear'], {isFinal: true});

        expect(onResult).toHaveBeenCalledWith({transcripts: ['pair', 'pear']});
    });

    it.each([
        ['sweet', 'sweet potato'],
        ['grape', 'grapefruit'],
    ])('resolves with only the last of the partial results "%s" and "%s"', async (first, last) => {
        const onResult = await startListening();

        await emitResult([first], {isFinal: false});
        await jest.advanceTimersByTimeAsync(999);
        await emitResult([last], {isFinal: false});
        await jest.advanceTimersByTimeAsync(1000);

        expect(onResult).toHaveBeenCalledWith({transcripts: [last]});
    });

    it('keeps listening after a blank partial result', async () => {
        const onResult = await startListening();

        await emitResult([''], {isFinal: false});
        await jest.advanceTimersByTimeAsync(4999);

        expect(onResult).not.toHaveBeenCalled();
    });

    it('resolves with noMatch after 5 s of silence', async () => {
        const onResult = await startListening();

        await jest.advanceTimersByTimeAsync(5000);

        expect(onResult).toHaveBeenCalledWith({error: 'noMatch'});
    });

    it('releases the microphone at the timeout', async () => {
        await startListening();

        await jest.advanceTimersByTimeAsync(5000);

        expect(voiceModule.destroySpeech).toHaveBeenCalledTimes(1);
    });

    it('keeps a partial result that arrives just before the timeout', async () => {
        const onResult = await startListening();

        await jest.advanceTimersByTimeAsync(4800);
        await emitResult(['apple'], {isFinal: false});
        await jest.advanceTimersByTimeAsync(200);

        expect(onResult).toHaveBeenCalledWith({transcripts: ['apple']});
    });

    it('discards partial results when cancelled', async () => {
        const onResult = await startListening();
        await emitResult(['apple'], {isFinal: false});

        recognizer.cancelListening();
        await flushPromises();

        expect(onResult).toHaveBeenCalledWith({error: 'cancelled'});
    });

    it('releases the microphone when cancelled', async () => {
        await startListening();

        recognizer.cancelListening();
        await flushPromises();

        expect(voiceModule.destroySpeech).toHaveBeenCalledTimes(1);
    });

    it('never opens the microphone when cancelled at once', async () => {
        recognizer.startListening('en');

        recognizer.cancelListening();
        await flushPromises();

        expect(voiceModule.startSpeech).not.toHaveBeenCalled();
    });

    it('does not pass a late result to the attempt that replaced it', async () => {
        await startListening();

        const secondResult = recognizer.startListening('en');
        await emitResult(['apple'], {isFinal: true});
        await emitResult(['banana'], {isFinal: true});

        await expect(secondResult).resolves.toEqual({transcripts: ['banana']});
    });

    it('resolves with noMatch when the recogniser fails to start', async () => {
        voiceModule.startSpeech.mockImplementation(createCallbackMethod('Not allowed to bind to service'));

        const onResult = await startListening();

        expect(onResult).toHaveBeenCalledWith({error: 'noMatch'});
    });
});

describe('Android errors', () => {
    beforeEach(() => setPlatform('android'));

    it.each([
        ['5', 'noMatch'],
        ['6', 'noMatch'],
        ['7', 'noMatch'],
        ['9', 'permissionDenied'],
    ])('maps code %s to %s', async (code, expectedError) => {
        const onResult = await startListening();

        await emitError(code);

        expect(onResult).toHaveBeenCalledWith({error: expectedError});
    });

    it('tries on-device recognition first and the network after a language error', async () => {
        await startListening();

        await emitError('13');

        expect(voiceModule.startSpeech.mock.calls.map(([, options]) => options)).toMatchObject([
            {EXTRA_PREFER_OFFLINE: true, REQUEST_PERMISSIONS_AUTO: false},
            {EXTRA_PREFER_OFFLINE: false, REQUEST_PERMISSIONS_AUTO: false},
        ]);
    });

    it('resolves with the result of the retry', async () => {
        const onResult = await startListening('es');

        await emitError('12');
        await emitAndroidResult(['manzana'], {isFinal: true});

        expect(onResult).toHaveBeenCalledWith({transcripts: ['manzana']});
    });

    it.each([
        ['1', 'network'],
        ['2', 'network'],
        ['4', 'network'],
        ['12', 'unsupportedLanguage'],
        ['13', 'network'],
    ])('maps code %s on the retry to %s', async (code, expectedError) => {
        const onResult = await startListening();

        await emitError('13');
        await emitError(code);

        expect(onResult).toHaveBeenCalledWith({error: expectedError});
    });

    it('keeps the last partial result when a no-match error follows it', async () => {
        const onResult = await startListening();

        await emitAndroidResult(['fig'], {isFinal: false});
        await emitError('7');

        expect(onResult).toHaveBeenCalledWith({transcripts: ['fig']});
    });

    it('resolves with unsupportedLanguage on a device without a recognition service', async () => {
        voiceModule.isSpeechAvailable.mockImplementation(createCallbackMethod(false, false));

        const onResult = await startListening();

        expect(onResult).toHaveBeenCalledWith({error: 'unsupportedLanguage'});
    });
});

describe('iOS errors', () => {
    beforeEach(() => setPlatform('ios'));

    it.each([
        ['permission_denied', '', 'permissionDenied'],
        ['unsupported_locale', '', 'unsupportedLanguage'],
        ['recognizer_unavailable', '', 'network'],
        ['recognition_fail', '201/Siri and Dictation are disabled', 'network'],
        ['recognition_fail', '1110/No speech detected', 'noMatch'],
        ['audio', 'Session activation failed', 'noMatch'],
    ])('maps code %s with message "%s" to %s', async (code, message, expectedError) => {
        const onResult = await startListening();

        await emitError(code, message);

        expect(onResult).toHaveBeenCalledWith({error: expectedError});
    });
});
