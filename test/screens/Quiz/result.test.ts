import {getScreen, relaunchApp, renderApp} from '../../app/renderApp';
import {answerQuestions, getTargetFood, pressControl, startQuiz} from '../../app/userActions';

async function finishQuiz(correctCount) {
    const services = await renderApp();
    await startQuiz('What is this?', '5 questions');
    await answerQuestions(services, {correctCount, wrongCount: 5 - correctCount});
    return services;
}

it('shows three stars and their coin bonus after a perfect quiz', async () => {
    await finishQuiz(5);

    expect(getScreen().getByLabelText('3 stars')).toBeOnTheScreen();
    expect(getScreen().getByLabelText('10 coins earned')).toBeOnTheScreen();
});

it('shows a kind line and no confetti for zero stars', async () => {
    await finishQuiz(0);

    expect(getScreen().getByText('Every game teaches you something new.')).toBeOnTheScreen();
    expect(getScreen().queryByTestId('confetti', {includeHiddenElements: true})).toBeNull();
});

it('pronounces a missed food', async () => {
    const services = await renderApp({profile: {soundOn: false}});
    await startQuiz('What is this?', '5 questions');
    const missedName = getTargetFood(services).names.en;
    await answerQuestions(services, {wrongCount: 5});

    await pressControl(`Listen: ${missedName}`);

    expect(services.speechSynthesizer.spokenTexts).toEqual([missedName]);
});

it('starts the same quiz again on Retry', async () => {
    await finishQuiz(4);

    await pressControl('Retry');

    expect(getScreen().getByLabelText('Question 1 of 5')).toBeOnTheScreen();
});

it('shows the new balance on Home', async () => {
    await finishQuiz(4);

    await pressControl('Home');

    expect(getScreen().getByRole('heading', {name: 'Peekaberry'})).toBeOnTheScreen();
    expect(getScreen().getByLabelText('14 coins')).toBeOnTheScreen();
});

it('shows the best stars on the Quiz List after a relaunch', async () => {
    const services = await finishQuiz(4);

    await relaunchApp(services);
    await pressControl(/^Quiz List/);

    expect(getScreen().getByLabelText('What is this?, 2 stars')).toBeOnTheScreen();
});
