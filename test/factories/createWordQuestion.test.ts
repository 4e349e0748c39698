import {createWordQuestion} from '../../src/factories/createWordQuestion';
import {createFood, createFoods} from '../fixtures/createFood';
import {createContext} from './createContext';

function createQuestion(name: string, otherNames: string[] = []) {
    return createWordQuestion(createFood(name), createContext(createFoods([name, ...otherNames])));
}

it.each([
    ['Banana', ['a', 'a', 'a', 'b', 'n', 'n']],
    ['Pe\u0302che', ['c', 'e', 'h', 'p', 'ê']],
    ['Bok choy', ['b', 'c', 'h', 'k', 'o', 'o', 'y']],
    ['かぼちゃ', ['か', 'ち', 'ぼ', 'ゃ']],
    ['파인애플', ['애', '인', '파', '플']],
])('splits %s into the tiles %j', (name, expectedTiles) => {
    expect(createQuestion(name).tiles.sort()).toEqual(expectedTiles);
});

it.each([' ', '-', "'", '’'])('prefills the separator "%s"', separator => {
    const {slots} = createQuestion(`chou${separator}rave`);

    expect(slots.filter(slot => slot.isPrefilled)).toEqual([{text: separator, isPrefilled: true}]);
});

it('fills a short name up to 4 tiles with different characters of other names', () => {
    expect(createQuestion('西瓜', ['西柚', '瓜子']).tiles.sort()).toEqual(['子', '柚', '瓜', '西']);
});
