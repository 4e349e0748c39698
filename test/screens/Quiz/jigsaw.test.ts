import {within} from '@testing-library/react-native';
import {Sparkles} from '../../../src/components/motion/Sparkles';
import {HUES} from '../../../src/styles/colors';
import {dragBetween, dragByOffset, pressTestIds, startQuizWithTarget} from '../../app/puzzleActions';
import {getLabels, getOutcomes} from '../../app/puzzleQueries';
import {getScreen} from '../../app/renderApp';
import {pressControl} from '../../app/userActions';

it('places a piece that is tapped before its slot', async () => {
    const services = await startQuizWithTarget('Jigsaw Puzzle', 'apple');

    await pressTestIds('piece-2', 'slot-2');

    expect(getLabels(/^piece-\d/).sort()).toEqual(['Piece 1', 'Piece 2', 'Piece 4']);
    expect(services.accessibility.announcements).toEqual(['It fits! 1 of 4']);
});

it('outlines a tapped piece in blue', async () => {
    await startQuizWithTarget('Jigsaw Puzzle', 'apple');

    await pressTestIds('piece-2');

    const outline = within(getScreen().getByTestId('piece-image-2')).getByTestId('outline');
    expect(outline).toHaveStyle({borderColor: HUES.blue.fill});
});

it('tints the correct slot green', async () => {
    await startQuizWithTarget('Jigsaw Puzzle', 'apple');

    await pressTestIds('piece-2', 'slot-2');

    expect(getScreen().getByTestId('slot-2')).toHaveStyle({backgroundColor: `${HUES.green.fill}33`});
});

it('sparkles over a completed picture', async () => {
    await startQuizWithTarget('Jigsaw Puzzle', 'apple');

    await pressTestIds('piece-0', 'slot-0', 'piece-1', 'slot-1', 'piece-2', 'slot-2', 'piece-3', 'slot-3');

    expect(getScreen().UNSAFE_queryAllByType(Sparkles)).toHaveLength(1);
});

it('announces a wrong slot', async () => {
    const services = await startQuizWithTarget('Jigsaw Puzzle', 'apple');

    await pressTestIds('piece-2', 'slot-0');

    expect(services.accessibility.announcements).toEqual(['Not there. Try another space!']);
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

it('presents the picture after Skip, without praise for a try', async () => {
    await startQuizWithTarget('Jigsaw Puzzle', 'apple');

    await pressControl('Skip');

    expect(getScreen().getByText('Here it is!')).toBeOnTheScreen();
});
