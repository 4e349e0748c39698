import {getFood} from '../data/foods';
import {useAppSelector} from '../store/hooks';
import {selectTargetLanguage, selectUiLanguage} from '../store/profileSelectors';
import type {Phrase} from './useSpeech';

/** `romanization` and `translation` are present only when the target language is not the UI language. */
type FoodLabels = {
    /** The name in the target language. */
    name: Phrase;
    romanization?: string;
    /** The name in the UI language, unless it equals `name`. */
    translation?: string;
};

export function useFoodLabels(): (foodId: string) => FoodLabels {
    const targetLanguage = useAppSelector(selectTargetLanguage);
    const uiLanguage = useAppSelector(selectUiLanguage);

    return foodId => {
        const {names, romanizations} = getFood(foodId);
        const name = {text: names[targetLanguage], language: targetLanguage};
        if (targetLanguage === uiLanguage) {
            return {name};
        }
        return {
            name,
            romanization: romanizations[targetLanguage],
            translation: names[uiLanguage] === name.text ? undefined : names[uiLanguage],
        };
    };
}
