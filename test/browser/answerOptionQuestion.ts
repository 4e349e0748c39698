import {getFood} from '../../src/data/foods';
import type {PreviewPage} from './PreviewPage';

async function isOptionCorrect(app: PreviewPage, optionIndex: number) {
    const option = app.screen.getByTestId(`option-${optionIndex}`);
    const label = await option.getAttribute('aria-label');
    const target = getFood(await app.getTargetId());
    const [image] = await option.getByTestId(/^food-/).all();
    if (!image) {
        return Object.values(target.names).some(name => name === label);
    }
    const food = getFood(String(await image.getAttribute('data-testid')).replace('food-', ''));
    const {modeId} = await app.getSession();
    return modeId === 'findSame' ? food.group === target.group : food.id === target.id;
}

/** Taps every correct option of the current four-option question, or one wrong option. */
export async function answerOptionQuestion(app: PreviewPage, isCorrect: boolean) {
    const optionIndexes = [0, 1, 2, 3];
    const outcomes = await Promise.all(optionIndexes.map(optionIndex => isOptionCorrect(app, optionIndex)));
    const matchingIndexes = optionIndexes.filter(optionIndex => outcomes[optionIndex] === isCorrect);
    for (const optionIndex of isCorrect ? matchingIndexes : matchingIndexes.slice(0, 1)) {
        await app.screen.getByTestId(`option-${optionIndex}`).tap();
    }
}
