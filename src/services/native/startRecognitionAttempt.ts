import Voice, {type SpeechErrorEvent, type SpeechResultsEvent} from '@react-native-voice/voice';
import {Platform} from 'react-native';
import {LISTEN_TIMEOUT_MS, type RecognitionError, type RecognitionResult} from '../SpeechRecognizer';
import type {TaskQueue} from './createTaskQueue';
import {getRecognitionError} from './getRecognitionError';

export type RecognitionAttempt = {cancelAttempt(): void};

// iOS keeps listening through silence, so a pause after a partial result ends the attempt.
const SILENCE_TIMEOUT_MS = 1000;

/**
 * Listens once and passes the outcome to `resolve`. Every `Voice` call goes through `queue`, because the library binds
 * its handlers in `start()` only when the previous attempt's `destroy()` has completed.
 */
export function startRecognitionAttempt(
    locale: string,
    queue: TaskQueue,
    resolve: (result: RecognitionResult) => void,
): RecognitionAttempt {
    const isAndroid = Platform.OS === 'android';
    const listenTimer = setTimeout(() => finishAttempt(), LISTEN_TIMEOUT_MS);
    let silenceTimer: ReturnType<typeof setTimeout> | undefined;
    let transcripts: string[] = [];
    let isOfflineOnly = isAndroid;
    let isFinished = false;

    /** `error` is the outcome only when nothing was recognised. */
    function finishAttempt(error: RecognitionError = 'noMatch'): void {
        if (isFinished) {
            return;
        }
        isFinished = true;
        clearTimeout(listenTimer);
        clearTimeout(silenceTimer);

        const result = transcripts.length > 0 ? {transcripts} : {error};
        queue.enqueueTask(() => Voice.destroy());
        // Resolving after `destroy()` keeps the feedback sound out of the recording audio session.
        queue.enqueueTask(() => resolve(result));
    }

    function handlePartialResults({value = []}: SpeechResultsEvent): void {
        const alternatives = value.filter(transcript => transcript.trim() !== '');
        if (alternatives.length > 0) {
            transcripts = alternatives;
            clearTimeout(silenceTimer);
            silenceTimer = setTimeout(() => finishAttempt(), SILENCE_TIMEOUT_MS);
        }
    }

    function handleError(event: SpeechErrorEvent): void {
        const error = getRecognitionError(event);
        // Despite its name, EXTRA_PREFER_OFFLINE never falls back to the network.
        if (isOfflineOnly && (error === 'network' || error === 'unsupportedLanguage')) {
            isOfflineOnly = false;
            queue.enqueueTask(startRecognizer, finishAttempt);
        } else {
            finishAttempt(error);
        }
    }

    function setEventHandlers(): void {
        Voice.onSpeechError = handleError;
        Voice.onSpeechPartialResults = handlePartialResults;
        // The final result on Android. iOS emits it for every partial result and marks the last one with `isFinal`.
        Voice.onSpeechResults = event => {
            if (isAndroid) {
                handlePartialResults(event);
                finishAttempt();
            }
        };
        Voice.onSpeechRecognized = ({isFinal}) => {
            if (isFinal) {
                finishAttempt();
            }
        };
    }

    async function startRecognizer(): Promise<void> {
        // An Android device can lack a recognition service. On iOS this query would ask for permission instead.
        if (isAndroid && !(await Voice.isAvailable())) {
            finishAttempt('unsupportedLanguage');
        }
        if (!isFinished) {
            setEventHandlers();
            await Voice.start(locale, {EXTRA_PREFER_OFFLINE: isOfflineOnly, REQUEST_PERMISSIONS_AUTO: false});
        }
    }

    queue.enqueueTask(startRecognizer, finishAttempt);

    return {
        cancelAttempt: () => {
            resolve({error: 'cancelled'});
            finishAttempt();
        },
    };
}
