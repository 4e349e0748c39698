import {act, fireEvent} from '@testing-library/react-native';
import {Card} from '../../../src/components/Card';
import {SideLock} from '../../../src/screens/Duel/SideLock';
import {fireDuelTaps, getSide, startDuel, tapDuelOptions, waitForCountdown} from '../../app/duelActions';
import {advanceTime, getScreen, renderApp} from '../../app/renderApp';
import {getOption, getStoredSession, getTargetFood, pressControl, startQuiz} from '../../app/userActions';

const LEFT_WRONG = {side: 'left', isCorrect: false};
const LEFT_CORRECT = {side: 'left', isCorrect: true};
const RIGHT_CORRECT = {side: 'right', isCorrect: true};

function countRedOptions(side) {
    const cards = getSide(side).UNSAFE_getAllByType(Card);
    return cards.filter(card => card.props.hue === 'red').length;
}

async function finishDuel(leftPointCount) {
    const services = await renderApp();
    await startDuel();
    for (let questionIndex = 0; questionIndex < 10; questionIndex++) {
        await tapDuelOptions(services, questionIndex < leftPointCount ? LEFT_CORRECT : RIGHT_CORRECT);
        await advanceTime(1200);
        await advanceTime(1500);
    }
    return services;
}

it('shows the options 1.5 s after the prompt', async () => {
    await renderApp();
    await startQuiz('1:1 What is this?');

    await waitForCountdown();

    await advanceTime(1499);
    expect(getScreen().queryAllByTestId(/^option-/)).toHaveLength(0);
    await advanceTime(1);
    expect(getScreen().queryAllByTestId(/^option-/)).toHaveLength(8);
});

it('gives one point when both sides tap the correct option in the same frame', async () => {
    const services = await renderApp();
    await startDuel();

    await tapDuelOptions(services, LEFT_CORRECT, RIGHT_CORRECT);

    expect(getScreen().getByLabelText('Red, 1 point')).toBeOnTheScreen();
    expect(getScreen().getByLabelText('Blue, 0 points')).toBeOnTheScreen();
});

it('gives the point to the right side when it taps first within a frame', async () => {
    const services = await renderApp();
    await startDuel();

    await tapDuelOptions(services, RIGHT_CORRECT, LEFT_CORRECT);

    expect(getScreen().getByLabelText('Blue, 1 point')).toBeOnTheScreen();
});

it('turns a wrong option red on its own side only', async () => {
    const services = await renderApp();
    await startDuel();

    await tapDuelOptions(services, LEFT_WRONG);

    expect([countRedOptions('left'), countRedOptions('right')]).toEqual([1, 0]);
});

it.each([
    {rowIndexes: [0, 1], expectedRegion: 'bottomHalf'},
    {rowIndexes: [2, 3], expectedRegion: 'topHalf'},
])('shows the lock in $expectedRegion for a wrong name in rows $rowIndexes', async ({rowIndexes, expectedRegion}) => {
    const services = await renderApp();
    await startDuel('1:1 What is this?');
    const wrongOption = rowIndexes
        .map(rowIndex => getSide('left').getByTestId(`option-${rowIndex}`))
        .find(option => option.props['aria-label'] !== getTargetFood(services).names.en);

    fireEvent(wrongOption, 'accessibilityTap');

    expect(getSide('left').UNSAFE_getByType(SideLock).props.region).toBe(expectedRegion);
});

it('ignores a correct tap in the same frame as that side’s wrong tap', async () => {
    const services = await renderApp();
    await startDuel();

    await tapDuelOptions(services, LEFT_WRONG, LEFT_CORRECT);

    expect(getStoredSession(services).answers).toEqual([]);
});

it('counts a question as missed when its scorer tapped wrong first', async () => {
    const services = await renderApp();
    await startDuel();
    await tapDuelOptions(services, LEFT_WRONG);
    await advanceTime(1500);

    await tapDuelOptions(services, LEFT_CORRECT);

    expect(getStoredSession(services).answers).toMatchObject([{correct: false}]);
});

it('records a point on resume when a pause came before it was recorded', async () => {
    const services = await renderApp();
    await startDuel();
    await fireDuelTaps(services, LEFT_CORRECT);
    act(() => services.appLifecycle.emitState('background'));
    await advanceTime(5000);

    await pressControl('Resume');

    expect(getScreen().getByLabelText('Red, 1 point')).toBeOnTheScreen();
});

it('ignores a screen reader’s activation of an option during a pause', async () => {
    const services = await renderApp();
    await startDuel();
    const option = getOption(services, true);
    await pressControl('Pause');

    fireEvent(option, 'accessibilityTap');
    await pressControl('Resume');

    expect(getStoredSession(services).answers).toEqual([]);
});

it('suspends a lock while paused', async () => {
    const services = await renderApp();
    await startDuel();
    await tapDuelOptions(services, LEFT_WRONG);

    await pressControl('Pause');
    await advanceTime(5000);
    await pressControl('Resume');

    expect(getSide('left').getByLabelText('Locked for a moment')).toBeOnTheScreen();
});

it('announces which side is locked and which one scored', async () => {
    const services = await renderApp();
    await startDuel();
    const targetName = getTargetFood(services).names.en;

    await tapDuelOptions(services, LEFT_WRONG);
    await tapDuelOptions(services, RIGHT_CORRECT);

    expect(services.accessibility.announcements).toEqual(['Red, Locked for a moment', `Blue, Correct! ${targetName}`]);
});

it('celebrates a tie', async () => {
    await finishDuel(5);

    expect(getScreen().getByRole('heading', {name: 'It’s a tie!'})).toBeOnTheScreen();
});

it('stores a tie', async () => {
    const services = await finishDuel(5);

    expect(services.storage.getRecord('duelResults')).toMatchObject([{scoreLeft: 5, scoreRight: 5, winner: 'tie'}]);
});

it('starts a rematch with a countdown and no points', async () => {
    await finishDuel(10);

    await pressControl('Rematch');

    expect(getScreen().getByRole('heading', {name: 'Get ready!'})).toBeOnTheScreen();
    expect(getScreen().getByLabelText('Red, 0 points')).toBeOnTheScreen();
});
