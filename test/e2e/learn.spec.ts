import {expect, type Page} from '@playwright/test';
import {getCategoryFoods} from '../../src/data/foods';
import {sortAlbumFoods} from '../../src/rules/learning';
import {openAlbum} from '../browser/openAlbum';
import {PreviewPage} from '../browser/PreviewPage';
import {test} from '../browser/test';
import {getCenter, TouchDrag} from '../browser/TouchDrag';

const VEGETABLE_NAMES = sortAlbumFoods(getCategoryFoods('vegetables')).map(food => food.names);

async function launchVegetableAlbum(page: Page) {
    const app = await PreviewPage.launchApp(page);
    await app.tapButton('Learn by Category');
    await openAlbum(app, 'vegetables');
    await app.waitForTransition();
    return app;
}

async function launchSecondCard(page: Page) {
    const app = await launchVegetableAlbum(page);
    await app.tapButton(VEGETABLE_NAMES[1].en);
    await app.waitForTransition();
    return app;
}

for (const {direction, distanceX, expectedIndex} of [
    {direction: 'left', distanceX: -170, expectedIndex: 2},
    {direction: 'right', distanceX: 170, expectedIndex: 0},
]) {
    test(`a swipe to the ${direction} from card index 1 shows card index ${expectedIndex}`, async ({page}) => {
        const app = await launchSecondCard(page);
        const pager = app.screen.getByTestId('card-pager');
        const {x, y} = await getCenter(pager);

        const drag = await TouchDrag.startDrag(pager);
        await drag.moveTo({x: x + distanceX, y});
        await drag.releaseTouch();

        await expect(pager.getByRole('img', {name: VEGETABLE_NAMES[expectedIndex].en})).toBeInViewport({ratio: 1});
    });
}

test('a long press on a card shows its name in every language', async ({page}) => {
    const app = await launchSecondCard(page);
    const pager = app.screen.getByTestId('card-pager');

    await pager.click({delay: 800});

    await expect(pager.getByRole('button', {name: /^Listen/})).toHaveCount(6);
});

test('the album scrolls to its last food', async ({page}) => {
    const app = await launchVegetableAlbum(page);
    await app.getButton(VEGETABLE_NAMES[0].en).hover();

    await expect(async () => {
        await page.mouse.wheel(0, 1000);
        await expect(app.getButton(VEGETABLE_NAMES.at(-1).en)).toBeInViewport({timeout: 200});
    }).toPass();
});
