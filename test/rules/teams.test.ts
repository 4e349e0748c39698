import {addDefaultTeamName, getRanks, getTeamNameErrors} from '../../src/rules/teams';

describe('getTeamNameErrors', () => {
    it.each([
        ['twelve letters', 'Watermelons!'],
        ['twelve letters between spaces', '  Watermelons!  '],
        ['Han characters', '熊猫队'],
        ['template syntax', '{{braces}}'],
        ['twelve family emoji', '👨‍👩‍👧'.repeat(12)],
        ['twelve flags', '🇯🇵'.repeat(12)],
        ['twelve emoji with a skin tone', '👍🏽'.repeat(12)],
    ])('accepts %s', (_description, name) => {
        expect(getTeamNameErrors([name])).toEqual([null]);
    });

    it.each([
        ['', 'blank'],
        [' \u3000', 'blank'],
        ['Strawberries!', 'tooLong'],
        ['🍓'.repeat(13), 'tooLong'],
    ])('rejects "%s" as %s', (name, expectedError) => {
        expect(getTeamNameErrors([name])).toEqual([expectedError]);
    });

    it('marks the later of two names that differ only in case and spaces', () => {
        expect(getTeamNameErrors(['Owls', 'Pandas', ' owls'])).toEqual([null, null, 'duplicate']);
    });
});

it('adds the first default team name that is not in use', () => {
    expect(addDefaultTeamName(['a', 'C'])).toEqual(['a', 'C', 'B']);
});

it('gives equal scores the same rank', () => {
    expect(getRanks([3, 5, 5, 0])).toEqual([3, 1, 1, 4]);
});
