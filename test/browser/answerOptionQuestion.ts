import type {Locator} from '@playwright/test';
import {getFood} from '../../src/data/foods';
import type {PreviewPage} from './PreviewPage';

async function isOptionCorrect(app: PreviewPage, option: Locator) {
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

/** The correct options of the current four-option question, or the wrong ones. */
export async function findOptions(app: PreviewPage, isCorrect: boolean, container = app.screen) {
    const options = [0, 1, 2, 3].map(optionIndex => container.getByTestId(`option-${optionIndex}`));
    const outcomes = await Promise.all(options.map(option => isOptionCorrect(app, option)));
    return options.filter((_, optionIndex) => outcomes[optionIndex] === isCorrect);
}

/** Taps every correct option, or one wrong option. */
export async function answerOptionQuestion(app: PreviewPage, isCorrect: boolean) {
    const options = await findOptions(app, isCorrect);
    for (const option of isCorrect ? options : options.slice(0, 1)) {
        await app.tapElement(option);
    }
}
