import {dragBetween, dragByOffset, pressTestIds, startQuizWithTarget} from '../../app/puzzleActions';
import {getOutcomes} from '../../app/puzzleQueries';
import {advanceTime, getScreen} from '../../app/renderApp';
import {getStoredSession} from '../../app/userActions';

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
