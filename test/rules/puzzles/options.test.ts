import {INITIAL_OPTIONS_STATE, reduceOptions} from '../../../src/rules/puzzles/options';

const OPTION_IDS = ['lemon', 'lime', 'apple', 'pear'];
const PHOTO_QUESTION = {kind: 'photo', targetId: 'apple', optionIds: OPTION_IDS};
const SAME_QUESTION = {kind: 'same', targetId: 'orange', optionIds: OPTION_IDS, matchIds: ['lemon', 'lime']};

function getAnswers(question, foodIds) {
    const actions = foodIds.map(foodId => ({type: 'selectOption', foodId}));
    return actions.reduce((state, action) => reduceOptions(state, action, question), INITIAL_OPTIONS_STATE).answers;
}

it('counts only the first selection', () => {
    expect(getAnswers(PHOTO_QUESTION, ['pear', 'apple'])).toEqual([{foodId: 'apple', isCorrect: false}]);
});

describe('Find the Same', () => {
    it('is correct after both matches', () => {
        expect(getAnswers(SAME_QUESTION, ['lime', 'lemon'])).toEqual([{foodId: 'orange', isCorrect: true}]);
    });

    it('is wrong after a wrong selection between the matches', () => {
        expect(getAnswers(SAME_QUESTION, ['lime', 'pear', 'lemon'])).toEqual([{foodId: 'orange', isCorrect: false}]);
    });

    it('stays open when one match is selected twice', () => {
        expect(getAnswers(SAME_QUESTION, ['lime', 'lime'])).toEqual([]);
    });
});
