import type {SpeechErrorEvent} from '@react-native-voice/voice';
import type {RecognitionError} from '../SpeechRecognizer';

const ERRORS_BY_CODE: Record<string, RecognitionError | undefined> = {
    // Android: the constants of android.speech.SpeechRecognizer.
    '1': 'network', // ERROR_NETWORK_TIMEOUT
    '2': 'network', // ERROR_NETWORK
    '4': 'network', // ERROR_SERVER
    '9': 'permissionDenied', // ERROR_INSUFFICIENT_PERMISSIONS
    '12': 'unsupportedLanguage', // ERROR_LANGUAGE_NOT_SUPPORTED
    '13': 'network', // ERROR_LANGUAGE_UNAVAILABLE: the language pack is not downloaded

    // iOS: the codes that our patch adds.
    permission_denied: 'permissionDenied',
    recognizer_unavailable: 'network',
    unsupported_locale: 'unsupportedLanguage',
};

// iOS starts the message with the NSError code: 102 is a missing language model, 201 is dictation turned off.
const IOS_MODEL_UNAVAILABLE_PATTERN = /^(102|201)\//;

export function getRecognitionError({error = {}}: SpeechErrorEvent): RecognitionError {
    const {code = '', message = ''} = error;
    if (IOS_MODEL_UNAVAILABLE_PATTERN.test(message)) {
        return 'network';
    }
    return ERRORS_BY_CODE[code] ?? 'noMatch';
}
