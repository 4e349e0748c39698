import {SPEECH_LOCALES} from '../speechLocales';
import type {SpeechRecognizer} from '../SpeechRecognizer';
import {createTaskQueue} from './createTaskQueue';
import {startRecognitionAttempt, type RecognitionAttempt} from './startRecognitionAttempt';

export function createSpeechRecognizer(): SpeechRecognizer {
    const queue = createTaskQueue();
    let lastAttempt: RecognitionAttempt | undefined;

    return {
        startListening: language =>
            new Promise(resolve => {
                lastAttempt?.cancelAttempt();
                lastAttempt = startRecognitionAttempt(SPEECH_LOCALES[language], queue, resolve);
            }),
        cancelListening: () => lastAttempt?.cancelAttempt(),
    };
}
