import {act, within} from '@testing-library/react-native';
import {getFood} from '../../../src/data/foods';
import {dragBetween, dragByOffset, pressInOneFrame, pressTestIds, startQuizWithTarget} from '../../app/puzzleActions';
import {advanceTime, getScreen} from '../../app/renderApp';
import {getStoredSession, pressControl} from '../../app/userActions';

function getOutcomes(services) {
    return getStoredSession(services).answers.map(answer => answer.correct);
}

function getLabels(testId: string | RegExp) {
    return getScreen()
        .queryAllByTestId(testId)
        .map(element => element.props.accessibilityLabel);
}

describe('Card Matching', () => {
    function getCards(foodId: string) {
        const cards = getScreen().getAllByTestId(/^card-/);
        return cards.filter(card => card.findAllByProps({testID: `food-${foodId}`}).length > 0);
    }

    function getFaceUpLabels() {
        return getLabels(/^card-/).filter(label => !/^Card \d+$/.test(label));
    }

    function getDifferentCards(services, cardCount: number) {
        return getStoredSession(services)
            .questionIds.slice(0, cardCount)
            .map(foodId => getCards(foodId)[0]);
    }

    it('does not match a card that is tapped twice', async () => {
        await startQuizWithTarget('Card Matching', 'apple');
        const [card] = getCards('apple');

        await pressInOneFrame([card, card]);

        expect(getFaceUpLabels()).toEqual(['Apple']);
    });

    it('shows only the third card when it is tapped during a mismatch', async () => {
        const services = await startQuizWithTarget('Card Matching', 'apple');

        await pressInOneFrame(getDifferentCards(services, 3));

        expect(getFaceUpLabels()).toHaveLength(1);
    });

    it('turns a mismatch face down after 1300 ms of unpaused time', async () => {
        const services = await startQuizWithTarget('Card Matching', 'apple');
        await pressInOneFrame(getDifferentCards(services, 2));

        await pressControl('Pause');
        await advanceTime(5000);
        await pressInOneFrame([getScreen().getByLabelText('Resume')]);

        await advanceTime(1299);
        expect(getFaceUpLabels()).toHaveLength(2);
        await advanceTime(1);
        expect(getFaceUpLabels()).toEqual([]);
    });

    it('ignores a tap during a pause', async () => {
        await startQuizWithTarget('Card Matching', 'apple');
        const [card] = getCards('apple');

        await pressControl('Pause');
        await pressInOneFrame([card]);
        await pressControl('Resume');

        expect(getFaceUpLabels()).toEqual([]);
    });

    it('records a pair that was matched in the same frame as a pause once play resumes', async () => {
        const services = await startQuizWithTarget('Card Matching', 'apple');

        await pressInOneFrame([getScreen().getByLabelText('Pause'), ...getCards('apple')]);
        await pressControl('Resume');

        expect(getOutcomes(services)).toEqual([true]);
    });
});

describe('Word Puzzle', () => {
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
            await pressTestIds('placed-tile', 'placed-tile');
        }

        expect(getLabels('tray-tile').sort().join('')).toBe('aaabnn');
        expect(getLabels('placed-tile')).toEqual([]);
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
});

describe('Jigsaw Puzzle', () => {
    it('places a piece that is tapped before its slot', async () => {
        const services = await startQuizWithTarget('Jigsaw Puzzle', 'apple');

        await pressTestIds('piece-2', 'slot-2');

        expect(getLabels(/^piece-\d/).sort()).toEqual(['Piece 1', 'Piece 2', 'Piece 4']);
        expect(services.accessibility.announcements).toEqual(['It fits! 1 of 4']);
    });

    it.each([
        {input: 'a tap', performInput: () => pressTestIds('piece-0')},
        {
            input: 'a drag that is cancelled over its slot',
            performInput: () => dragBetween('piece-0', 'slot-0', {isCancelled: true}),
        },
        {input: 'a release off screen', performInput: () => dragByOffset('piece-0', {x: -2000, y: 3000})},
    ])('keeps a piece movable after $input', async ({performInput}) => {
        await startQuizWithTarget('Jigsaw Puzzle', 'apple');

        await performInput();

        expect(getScreen().getByTestId('slot-0')).toBeEnabled();
        await dragBetween('piece-0', 'slot-0');
        expect(getScreen().getByTestId('slot-0')).toBeDisabled();
    });

    it('counts Skip as a miss', async () => {
        const services = await startQuizWithTarget('Jigsaw Puzzle', 'apple');

        await pressControl('Skip');

        expect(getOutcomes(services)).toEqual([false]);
    });
});

describe('Match & Connect', () => {
    it('connects a line that starts at the picture', async () => {
        const services = await startQuizWithTarget('Match & Connect', 'apple');

        await dragBetween('picture-apple', 'name-apple');

        expect(getOutcomes(services)).toEqual([true]);
    });

    it.each([
        {input: 'released between the columns', performInput: () => dragByOffset('name-apple', {x: 130, y: 0})},
        {input: 'cancelled', performInput: () => dragBetween('name-apple', 'picture-apple', {isCancelled: true})},
    ])('records no answer for a line that is $input', async ({performInput}) => {
        const services = await startQuizWithTarget('Match & Connect', 'apple');

        await performInput();

        expect(getOutcomes(services)).toEqual([]);
    });

    it('can be finished with taps after a wrong line', async () => {
        const services = await startQuizWithTarget('Match & Connect', 'apple');
        const [missedId, ...otherIds] = getStoredSession(services).questionIds;
        await dragBetween(`name-${missedId}`, `picture-${otherIds[0]}`);
        await advanceTime(900);

        await pressTestIds(...otherIds.flatMap(foodId => [`name-${foodId}`, `picture-${foodId}`]));

        expect(getScreen().getByText('4 of 5 correct')).toBeOnTheScreen();
    });

    it('speaks a name when it is selected', async () => {
        const services = await startQuizWithTarget('Match & Connect', 'apple');

        await pressTestIds('name-apple');

        expect(services.speechSynthesizer.spokenTexts).toEqual(['Connect them!', 'Apple']);
    });
});

describe('Sequence Order', () => {
    const STEP_DURATION_MS = 1600;
    const FIRST_PREVIEW_STEP_COUNT = 3;

    function getSequenceNames(services) {
        return getStoredSession(services)
            .questionIds.slice(0, 2)
            .map(foodId => getFood(foodId).names.en);
    }

    async function waitForRecall() {
        for (let stepIndex = 0; stepIndex < FIRST_PREVIEW_STEP_COUNT; stepIndex++) {
            await advanceTime(STEP_DURATION_MS);
        }
    }

    it('speaks the instruction and then each food in order', async () => {
        const services = await startQuizWithTarget('Sequence Order', 'apple');

        await waitForRecall();

        expect(services.speechSynthesizer.spokenTexts).toEqual(['Remember the order!', ...getSequenceNames(services)]);
    });

    it('shows the next food only after the name has been spoken', async () => {
        const services = await startQuizWithTarget('Sequence Order', 'apple');
        services.speechSynthesizer.holdUtterances();
        await advanceTime(STEP_DURATION_MS);

        await advanceTime(STEP_DURATION_MS);
        expect(getScreen().getByLabelText(/^Number 1/)).toBeOnTheScreen();

        await act(async () => services.speechSynthesizer.finishUtterance());
        expect(getScreen().getByLabelText(/^Number 2/)).toBeOnTheScreen();
    });

    it('can be finished after a wrong tap', async () => {
        const services = await startQuizWithTarget('Sequence Order', 'apple');
        const secondId = getStoredSession(services).questionIds[1];
        await waitForRecall();
        await pressTestIds(`picture-${secondId}`);
        await advanceTime(900);

        await pressTestIds(`picture-${secondId}`);

        expect(getOutcomes(services)).toEqual([false, true]);
    });

    it('shows the same food after a pause', async () => {
        const services = await startQuizWithTarget('Sequence Order', 'apple');
        await advanceTime(STEP_DURATION_MS);

        await pressControl('Pause');
        await advanceTime(5000);
        await pressControl('Resume');

        expect(getScreen().getByLabelText(`Number 1: ${getSequenceNames(services)[0]}`)).toBeOnTheScreen();
    });

    it('advances only on Next under a screen reader', async () => {
        const services = await startQuizWithTarget('Sequence Order', 'apple');
        act(() => services.accessibility.setScreenReaderEnabled(true));

        await pressControl('Next');
        await advanceTime(5000);

        expect(services.accessibility.announcements).toEqual([
            'Watch closely!',
            `Number 1: ${getSequenceNames(services)[0]}`,
        ]);
    });
});
