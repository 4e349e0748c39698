import type {Food} from '../entities/Food';
import type {WordQuestion} from '../entities/Question';
import {shuffleItems, shuffleSolution} from '../rules/random';
import {getSolutionTiles, getWordSlots} from '../rules/spelling';
import type {QuestionContext} from './QuestionContext';

const MIN_TILE_COUNT = 4;

/** Takes one tile each from the names of other foods, so that the distractors are in the script of the solution. */
function pickDistractorTiles(solution: string[], {distractorFoods, language, getRandom}: QuestionContext): string[] {
    const tiles: string[] = [];
    for (const food of shuffleItems(distractorFoods, getRandom)) {
        if (solution.length + tiles.length >= MIN_TILE_COUNT) {
            break;
        }
        const nameTiles = getSolutionTiles(food.names[language]);
        const unusedTile = nameTiles.find(tile => !solution.includes(tile) && !tiles.includes(tile));
        if (unusedTile) {
            tiles.push(unusedTile);
        }
    }
    return tiles;
}

export function createWordQuestion(target: Food, context: QuestionContext): WordQuestion {
    const name = target.names[context.language];
    const solution = getSolutionTiles(name);
    const tiles = shuffleSolution(solution, context.getRandom, pickDistractorTiles(solution, context));
    return {kind: 'word', targetId: target.id, slots: getWordSlots(name), tiles};
}
