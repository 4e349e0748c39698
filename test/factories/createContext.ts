import type {Food} from '../../src/entities/Food';
import type {Language} from '../../src/entities/Language';
import type {QuestionContext} from '../../src/factories/QuestionContext';
import {getPlayableGroups} from '../../src/rules/groups';
import {createSeededRandom} from '../fakes/createSeededRandom';

export function createContext(foods: Food[], language: Language = 'en'): QuestionContext {
    return {distractorFoods: foods, groups: getPlayableGroups(foods), language, getRandom: createSeededRandom(1)};
}
