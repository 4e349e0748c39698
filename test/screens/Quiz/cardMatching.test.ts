import {within} from '@testing-library/react-native';
import {HUES} from '../../../src/styles/colors';
import {startQuizWithTarget} from '../../app/puzzleActions';
import {getLabels, getOutcomes} from '../../app/puzzleQueries';
import {advanceTime, getScreen} from '../../app/renderApp';
import {getStoredSession, pressControl, pressInOneFrame} from '../../app/userActions';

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

it('shades the back of a tapped card', async () => {
    await startQuizWithTarget('Card Matching', 'apple');
    const [card] = getCards('apple');

    await pressInOneFrame([card]);

    expect(within(card).getByTestId('back-side')).toHaveStyle({backgroundColor: HUES.blue.edge});
});

it('announces the food on a tapped card', async () => {
    const services = await startQuizWithTarget('Card Matching', 'apple');
    const [card] = getCards('apple');

    await pressInOneFrame([card]);

    expect(services.accessibility.announcements).toEqual(['Apple']);
});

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
