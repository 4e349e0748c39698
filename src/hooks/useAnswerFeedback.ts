import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useServices} from '../services/useServices';
import {useFoodLabels} from './useFoodLabels';
import {useSound} from './useSound';
import {useSpeech} from './useSpeech';

type AnswerFeedback = {
    /** Plays the answer's sound, announces the outcome to a screen reader and speaks the food's name. */
    playFeedback: (foodId: string, isCorrect: boolean, playerName?: string) => Promise<void>;
    isSpeaking: boolean;
};

export function useAnswerFeedback(): AnswerFeedback {
    const {t} = useTranslation();
    const {accessibility} = useServices();
    const {narratePhrases} = useSpeech();
    const playSound = useSound();
    const getFoodLabels = useFoodLabels();
    const [pendingSpeechCount, setPendingSpeechCount] = useState(0);

    async function playFeedback(foodId: string, isCorrect: boolean, playerName?: string): Promise<void> {
        const {name} = getFoodLabels(foodId);
        const outcome = isCorrect ? 'correct' : 'wrong';
        const outcomeText = t(`play.announcement.${outcome}`, {name: name.text});
        playSound(outcome);
        accessibility.announceText(playerName ? `${playerName}, ${outcomeText}` : outcomeText);
        setPendingSpeechCount(count => count + 1);
        await narratePhrases([name]);
        setPendingSpeechCount(count => count - 1);
    }

    return {playFeedback, isSpeaking: pendingSpeechCount > 0};
}
