import {advanceTime, getScreen, renderApp} from '../app/renderApp';
import {getSide, startDuel, tapDuelOptions} from '../app/duelActions';
import {pressControl, startQuiz} from '../app/userActions';

it('check 5: right scores with a correct tap after left tapped wrong', async () => {
    const services = await renderApp();
    await startDuel();

    await tapDuelOptions(services, {side: 'left', isCorrect: false});
    await tapDuelOptions(services, {side: 'right', isCorrect: true});

    expect(getScreen().getByLabelText('Red, 0 points')).toBeOnTheScreen();
    expect(getScreen().getByLabelText('Blue, 1 point')).toBeOnTheScreen();
});

it('check 5: a wrong tap locks left for 1.5 s', async () => {
    const services = await renderApp();
    await startDuel();

    await tapDuelOptions(services, {side: 'left', isCorrect: false});

    await advanceTime(1499);
    expect(getSide('left').getByLabelText('Locked for a moment')).toBeOnTheScreen();
    await advanceTime(1);
    expect(getSide('left').queryByLabelText('Locked for a moment')).toBeNull();
});

it('check 9: Quiz Master totals show A 3 and B 0, and the coin balance is unchanged', async () => {
    const services = await renderApp();
    await startQuiz('Quiz Master');
    await pressControl('Start');

    await pressControl('Add a point, A');
    await pressControl('Add a point, A');
    await pressControl('Add a point, A');
    await pressControl('Finish');

    expect(getScreen().getByRole('heading', {name: 'We have a winner!'})).toBeOnTheScreen();
    expect(getScreen().getByLabelText('A, 3 points')).toBeOnTheScreen();
    expect(getScreen().getByLabelText('B, 0 points')).toBeOnTheScreen();
    expect(services.storage.getRecord('profile').coins).toBe(10);
});
