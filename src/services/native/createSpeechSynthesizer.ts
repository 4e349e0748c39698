import {Platform} from 'react-native';
import Tts, {type TtsEvent} from 'react-native-tts';
import type {Language} from '../../entities/Language';
import type {SpeechSynthesizer, Utterance} from '../SpeechSynthesizer';
import {createTaskQueue} from './createTaskQueue';
import {hasInstalledVoice, selectVoice} from './speechVoices';

type SpeechRequest = {
    resolve: () => void;
    timer: ReturnType<typeof setTimeout>;
    /** Set once the engine has accepted the utterance. */
    utteranceId?: string | number;
};

const IOS_NORMAL_RATE = 0.5;
const BASE_TIMEOUT_MS = 3000;
const TIMEOUT_PER_CHARACTER_MS = 300;
/** An engine that is still initialising holds up the queue. */
const STOP_TIMEOUT_MS = 500;

/** An upper bound on the duration, for an engine that never reports the end of an utterance. */
function getTimeoutMs({text, rate}: Utterance): number {
    return BASE_TIMEOUT_MS + (text.length * TIMEOUT_PER_CHARACTER_MS) / rate;
}

export function createSpeechSynthesizer(): SpeechSynthesizer {
    const queue = createTaskQueue();
    let pendingRequest: SpeechRequest | undefined;
    let selectedLanguage: Language | undefined;

    function finishRequest(request: SpeechRequest): void {
        clearTimeout(request.timer);
        request.resolve();
        if (request === pendingRequest) {
            pendingRequest = undefined;
        }
    }

    function handleUtteranceEnd({utteranceId}: TtsEvent): void {
        if (pendingRequest?.utteranceId === utteranceId) {
            finishRequest(pendingRequest);
        }
    }

    async function startUtterance({text, language, rate}: Utterance, request: SpeechRequest): Promise<void> {
        if (language !== selectedLanguage) {
            await selectVoice(language);
            selectedLanguage = language;
        }
        await Tts.setDefaultRate(Platform.OS === 'ios' ? rate * IOS_NORMAL_RATE : rate, true);
        if (request === pendingRequest) {
            request.utteranceId = await Tts.speak(text);
        }
    }

    function cancelUtterance(): void {
        if (pendingRequest) {
            finishRequest(pendingRequest);
        }
        queue.enqueueTask(() => Tts.stop(false));
    }

    function stopSpeaking(): Promise<void> {
        cancelUtterance();
        return new Promise(resolve => {
            queue.enqueueTask(resolve);
            setTimeout(resolve, STOP_TIMEOUT_MS);
        });
    }

    function speakText(utterance: Utterance): Promise<void> {
        cancelUtterance();
        return new Promise(resolve => {
            const timer = setTimeout(() => finishRequest(request), getTimeoutMs(utterance));
            const request: SpeechRequest = {resolve, timer};
            pendingRequest = request;
            queue.enqueueTask(
                () => startUtterance(utterance, request),
                () => finishRequest(request),
            );
        });
    }

    // 'tts-cancel' is ignored: Android derives utteranceId from the text, so it would also end a repeat of that text.
    Tts.addEventListener('tts-finish', handleUtteranceEnd);
    if (Platform.OS === 'android') {
        Tts.addEventListener('tts-error', handleUtteranceEnd);
    }
    Tts.setIgnoreSilentSwitch('ignore');

    return {speakText, stopSpeaking, hasVoice: hasInstalledVoice};
}
