import {useStore} from 'react-redux';
import type {Language} from '../entities/Language';
import {useServices} from '../services/useServices';
import type {RootState} from '../store/createStore';
import {selectProfile} from '../store/profileSelectors';

export type Phrase = {text: string; language: Language};

type Speech = {
    /** Speech that the user asked for; it ignores the sound setting. */
    speakPhrases: (phrases: Phrase[]) => Promise<void>;
    /** Speech that the app starts by itself; it is skipped when sound is off. */
    narratePhrases: (phrases: Phrase[]) => Promise<void>;
};

export function useSpeech(): Speech {
    const {narrator} = useServices();
    const store = useStore<RootState>();

    function speakPhrases(phrases: Phrase[]): Promise<void> {
        const rate = selectProfile(store.getState()).voiceRate;
        return narrator.speakSequence(phrases.map(phrase => ({...phrase, rate})));
    }

    async function narratePhrases(phrases: Phrase[]): Promise<void> {
        if (selectProfile(store.getState()).soundOn) {
            await speakPhrases(phrases);
        }
    }

    return {speakPhrases, narratePhrases};
}
