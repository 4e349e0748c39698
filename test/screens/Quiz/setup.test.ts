import {fireEvent, screen} from '@testing-library/react-native';
import {advanceTime, getScreen, renderApp} from '../../app/renderApp';
import {openSetup, pressControl, startQuiz} from '../../app/userActions';

async function pressTwice(label) {
    const control = getScreen().getByLabelText(label);
    fireEvent.press(control);
    await advanceTime(150);
    fireEvent.press(control);
    await advanceTime(500);
}

it('opens Setup once after a double tap on a tile', async () => {
    await renderApp();
    await pressControl(/^Quiz List/);

    await pressTwice(/^Find the Photo/);

    expect(screen.getAllByLabelText('Start')).toHaveLength(1);
});

it('starts one session after a double tap on Start', async () => {
    const services = await renderApp();
    await openSetup('What is this?');

    await pressTwice('Start');

    expect(services.storage.getRecord('sessions')).toHaveLength(1);
    expect(screen.getAllByLabelText('Pause')).toHaveLength(1);
});

it('says so when a category has fewer foods than questions', async () => {
    await renderApp();
    await openSetup('What is this?');

    await pressControl('Berries');

    expect(getScreen().getByText('5 foods to play here for now')).toBeOnTheScreen();
});

it('keeps the image style setting when a session uses another style', async () => {
    const services = await renderApp();

    await startQuiz('What is this?', 'Toy');

    expect(services.storage.getRecord('profile').imageStyle).toBe('realistic');
});

it('announces its notice to a screen reader', async () => {
    const services = await renderApp();
    await openSetup('Find the Odd One');

    await pressControl('Berries');

    expect(services.accessibility.announcements).toEqual(['Needs all categories']);
});
