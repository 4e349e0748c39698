import {getScreen, renderApp} from '../../app/renderApp';
import {openSettings} from '../../app/settingsActions';
import {pressControl} from '../../app/userActions';
import {createClearedLevels} from '../../fixtures/createClearedLevels';
import {createFoodStat} from '../../fixtures/createFoodStat';

const learnedApple = createFoodStat('apple', {correct: 4, seen: 4});
const foodStats = [
    learnedApple,
    createFoodStat('kiwi', {correct: 1, seen: 2}),
    createFoodStat('walnut', {correct: 1, seen: 4}),
];

async function renderProgress(records) {
    await renderApp(records);
    await openSettings();
    await pressControl(/^Progress/);
}

it('leads from the empty state to the Quiz List', async () => {
    await renderProgress({});

    await pressControl('Choose a quiz');

    expect(getScreen().getByRole('heading', {name: 'Quiz List'})).toBeOnTheScreen();
});

it('summarises the stored statistics', async () => {
    await renderProgress({foodStats, levelProgress: createClearedLevels('voice', [2])});

    expect(getScreen().getByLabelText(/^Foods learned, 1 of/)).toBeOnTheScreen();
    expect(getScreen().getByLabelText('Accuracy, 60%')).toBeOnTheScreen();
    expect(getScreen().getByLabelText('Levels cleared, 1 of 16')).toBeOnTheScreen();
    expect(getScreen().getByLabelText(/^Fruits, 1 of/)).toBeOnTheScreen();
});

it('says so when no food needs practice', async () => {
    await renderProgress({foodStats: [learnedApple]});

    expect(getScreen().getByText('Nothing needs extra practice right now.')).toBeOnTheScreen();
});

it('reviews only the missed foods, starting at the tapped one', async () => {
    await renderProgress({foodStats});

    await pressControl('Kiwi, Missed 1 of 2');

    expect(getScreen().getByLabelText('Card 2 of 2')).toBeOnTheScreen();
    expect(getScreen().getByText('Kiwi')).toBeOnTheScreen();
});
