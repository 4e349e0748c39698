import {useDeferredValue, useSyncExternalStore, type ReactElement} from 'react';
import type {TypedSpeechRecognizer} from './services/TypedSpeechRecognizer';

type Props = {speechRecognizer: TypedSpeechRecognizer};

/** Takes a typed transcript while the app listens. */
export function TranscriptForm({speechRecognizer}: Props): ReactElement | null {
    const isListening = useDeferredValue(
        useSyncExternalStore(speechRecognizer.addListener, speechRecognizer.isListening),
    );
    if (!isListening) {
        return null;
    }

    return (
        <form className="transcript" action={formData => speechRecognizer.submitText(String(formData.get('text')))}>
            <input name="text" aria-label="Transcript" placeholder="Type it, then Enter" autoComplete="off" autoFocus />
        </form>
    );
}
