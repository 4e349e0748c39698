import {getScreen, renderApp} from '../../app/renderApp';
import {answerQuestions, getTargetFood, pressControl, startQuiz} from '../../app/userActions';
import {createFoodStat} from '../../fixtures/createFoodStat';

const foodStats = [createFoodStat('apple', {correct: 3, seen: 4}), createFoodStat('orange', {correct: 2, seen: 2})];

async function openAlbum(categoryLabel) {
    await pressControl(/^Learn by Category/);
    await pressControl(categoryLabel);
}

async function renderFruitCard(foodName, profile = {}) {
    const services = await renderApp({profile});
    await openAlbum(/^Fruits/);
    await pressControl(foodName);
    return services;
}

it('shows the learned count of each category', async () => {
    await renderApp({foodStats});

    await pressControl(/^Learn by Category/);

    expect(getScreen().getByRole('button', {name: /^Fruits, 1 of \d+ learned$/})).toBeOnTheScreen();
    expect(getScreen().getByRole('button', {name: /^Nuts, 0 of \d+ learned$/})).toBeOnTheScreen();
});

describe('the album', () => {
    it('marks only the learned foods', async () => {
        await renderApp({foodStats});

        await openAlbum(/^Fruits/);

        expect(getScreen().getByLabelText('Apple, learned')).toBeOnTheScreen();
        expect(getScreen().getByLabelText('Orange')).toBeOnTheScreen();
    });

    it('adds the romanisation to a name in another language', async () => {
        await renderApp({profile: {targetLanguage: 'zh'}});

        await openAlbum(/^Fruits/);

        expect(getScreen().getByText('píngguǒ')).toBeOnTheScreen();
    });

    it('opens Setup with its category selected', async () => {
        await renderApp();
        await openAlbum(/^Nuts/);

        await pressControl('Quiz this category');

        expect(getScreen().getByRole('radio', {name: 'Nuts'})).toBeChecked();
    });
});

describe('a card', () => {
    it('adds the romanisation and the translation to a name in another language', async () => {
        await renderFruitCard('苹果', {targetLanguage: 'zh'});

        expect(getScreen().getByText('píngguǒ')).toBeOnTheScreen();
        expect(getScreen().getByText('Apple')).toBeOnTheScreen();
    });

    it('omits a translation that equals the name', async () => {
        await renderFruitCard('Orange', {targetLanguage: 'fr'});

        expect(getScreen().getAllByText('Orange')).toHaveLength(1);
    });

    it('is spoken each time it is shown', async () => {
        const services = await renderFruitCard('Apple');

        await pressControl('Next card');
        await pressControl('Previous card');

        expect(services.speechSynthesizer.spokenTexts).toEqual(['Apple', expect.not.stringMatching('Apple'), 'Apple']);
    });

    it('is spoken only on request with sound off', async () => {
        const services = await renderFruitCard('Apple', {soundOn: false});

        await pressControl('Listen: Apple');

        expect(services.speechSynthesizer.spokenTexts).toEqual(['Apple']);
    });

    it('has no previous card at the first index', async () => {
        await renderFruitCard('Apple');

        expect(getScreen().getByLabelText('Previous card')).toBeDisabled();
    });

    it('speaks each name of the every-language view in its own language', async () => {
        const services = await renderFruitCard('Apple', {soundOn: false});
        await pressControl('Show every language');

        await pressControl('Listen: 사과');

        expect(services.speechSynthesizer.utterances).toEqual([{text: '사과', language: 'ko', rate: 1}]);
    });
});

it('reviews only the missed foods of a result', async () => {
    const services = await renderApp();
    await startQuiz('What is this?', '5 questions');
    await answerQuestions(services, {correctCount: 3});
    const missedName = getTargetFood(services).names.en;
    await answerQuestions(services, {wrongCount: 2});

    await pressControl(missedName);

    expect(getScreen().getByText('Review')).toBeOnTheScreen();
    expect(getScreen().getByLabelText('Card 1 of 2')).toBeOnTheScreen();
});
