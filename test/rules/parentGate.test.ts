import {createGateChallenge, isGateAnswerCorrect} from '../../src/rules/parentGate';
import {createSeededRandom} from '../fakes/createSeededRandom';

const getRandom = createSeededRandom(1);
const challenges = Array.from({length: 1000}, () => createGateChallenge(getRandom));

it('uses only two-digit addends', () => {
    const addends = challenges.flatMap(({firstAddend, secondAddend}) => [firstAddend, secondAddend]);

    expect(addends.filter(addend => addend < 10 || addend > 99)).toEqual([]);
});

it('always needs a carry from the ones digits', () => {
    const onesSums = challenges.map(({firstAddend, secondAddend}) => (firstAddend % 10) + (secondAddend % 10));

    expect(Math.min(...onesSums)).toBe(10);
});

it.each([
    ['85', true],
    ['75', false],
    ['850', false],
    ['', false],
])('judges the answer "%s" to 47 + 38 as %s', (answer, expectedIsCorrect) => {
    expect(isGateAnswerCorrect({firstAddend: 47, secondAddend: 38}, answer)).toBe(expectedIsCorrect);
});
