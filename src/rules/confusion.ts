import type {Food} from '../entities/Food';
import type {Language} from '../entities/Language';

function getAcceptedNames(food: Food, language: Language): string[] {
    return food.acceptedSpoken[language].concat(food.names[language]).map(name => name.toLowerCase());
}

/** True when the foods look alike, or share a name or a spoken alternative in `language`. */
export function areFoodsConfusable(first: Food, second: Food, language: Language): boolean {
    if (first.confusionSet !== null && first.confusionSet === second.confusionSet) {
        return true;
    }
    const firstNames = getAcceptedNames(first, language);
    return getAcceptedNames(second, language).some(name => firstNames.includes(name));
}

/** Takes, in order, up to `count` candidates that are confusable neither with each other nor with `shownFoods`. */
export function takeDistinctFoods(
    candidates: Food[],
    count: number,
    language: Language,
    shownFoods: Food[] = [],
): Food[] {
    const takenFoods: Food[] = [];
    for (const candidate of candidates) {
        if (takenFoods.length === count) {
            break;
        }
        if (!shownFoods.concat(takenFoods).some(food => areFoodsConfusable(food, candidate, language))) {
            takenFoods.push(candidate);
        }
    }
    return takenFoods;
}
