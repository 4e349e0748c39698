import {within} from '@testing-library/react-native';
import {Card} from '../../../src/components/Card';
import {pressTestIds, startQuizWithTarget} from '../../app/puzzleActions';
import {getLabels, getOutcomes} from '../../app/puzzleQueries';
import {advanceTime, getScreen} from '../../app/renderApp';
import {pressControl, pressInOneFrame} from '../../app/userActions';

function getTrayTiles(text: string) {
    return getScreen()
        .getAllByTestId('tray-tile')
        .filter(tile => tile.props.accessibilityLabel === text);
}

it('accepts "banana" with its repeated tiles in reverse order, all tapped in one frame', async () => {
    const services = await startQuizWithTarget('Word Puzzle', 'banana');
    const [aTiles, nTiles, bTiles] = ['a', 'n', 'b'].map(getTrayTiles);

    await pressInOneFrame([bTiles[0], aTiles[2], nTiles[1], aTiles[1], nTiles[0], aTiles[0]]);

    expect(getOutcomes(services)).toEqual([true]);
});

it('keeps every tile when one is placed and removed ten times with double taps', async () => {
    await startQuizWithTarget('Word Puzzle', 'banana');

    for (let repetitionIndex = 0; repetitionIndex < 10; repetitionIndex++) {
        const [tile] = getTrayTiles('b');
        await pressInOneFrame([tile, tile]);
        await advanceTime(400);
        await pressTestIds('placed-tile', 'placed-tile');
        await advanceTime(400);
    }

    expect(getLabels('tray-tile').sort().join('')).toBe('aaabnn');
    expect(getLabels('placed-tile')).toEqual([]);
});

it('keeps a tile placed when a second tap follows within 300 ms', async () => {
    await startQuizWithTarget('Word Puzzle', 'banana');
    await pressInOneFrame(getTrayTiles('b'));
    await advanceTime(200);

    await pressTestIds('placed-tile');

    expect(getLabels('placed-tile')).toEqual(['b']);
});

it('turns a placed tile blue', async () => {
    await startQuizWithTarget('Word Puzzle', 'banana');
    const [tile] = getTrayTiles('b');

    await pressInOneFrame([tile]);

    expect(tile.findByType(Card).props).toMatchObject({variant: 'outlined', hue: 'blue'});
});

it('returns the latest tile on Undo', async () => {
    await startQuizWithTarget('Word Puzzle', 'banana');
    await pressInOneFrame([getTrayTiles('b')[0], getTrayTiles('n')[0]]);

    await pressControl('Undo');

    expect(getLabels('placed-tile')).toEqual(['b']);
});

it('shows the right spelling, in upper case, after a wrong one', async () => {
    await startQuizWithTarget('Word Puzzle', 'banana');

    await pressInOneFrame(getScreen().getAllByTestId('tray-tile'));

    const solutionTiles = getScreen().getAllByTestId('solution-tile');
    expect(solutionTiles.map(tile => within(tile).getByText(/./).props.children).join('')).toBe('BANANA');
});

it('clears the unused tiles off the right spelling of a short word', async () => {
    await startQuizWithTarget('Word Puzzle', 'fig');

    await pressInOneFrame(['g', 'i', 'f'].map(letter => getTrayTiles(letter)[0]));

    expect(getLabels('tray-tile')).toEqual([]);
});
