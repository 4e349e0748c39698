import {expect} from '@playwright/test';
import {openGate, solveGate} from '../browser/parentGate';
import {PreviewPage} from '../browser/PreviewPage';
import {test} from '../browser/test';
import {getCenter} from '../browser/TouchDrag';

test('the keypad takes a digit that is touched while the previous key is still held', async ({page}) => {
    const app = await PreviewPage.launchApp(page);
    await openGate(app);
    const devTools = await page.context().newCDPSession(page);
    const firstTouch = {id: 0, ...(await getCenter(app.getButton('1')))};
    const secondTouch = {id: 1, ...(await getCenter(app.getButton('6')))};

    await devTools.send('Input.dispatchTouchEvent', {type: 'touchStart', touchPoints: [firstTouch]});
    await devTools.send('Input.dispatchTouchEvent', {type: 'touchStart', touchPoints: [firstTouch, secondTouch]});
    await devTools.send('Input.dispatchTouchEvent', {type: 'touchEnd', touchPoints: []});

    await expect(app.screen.getByLabel('Answer: 16', {exact: true})).toBeVisible();
});

test('the keypad takes every tap of a triple tap', async ({page}) => {
    const app = await PreviewPage.launchApp(page);
    await openGate(app);

    await app.getButton('1').click({clickCount: 3});

    await expect(app.screen.getByLabel('Answer: 111')).toBeVisible();
});

test('a UI language chosen in Settings survives a relaunch', async ({page}) => {
    const app = await PreviewPage.launchApp(page);
    await openGate(app);
    await solveGate(app);
    await app.tapButton('App language');
    await app.screen.getByRole('radio', {name: 'Français'}).tap();

    await page.reload();

    await expect(app.getButton('Réglages')).toBeVisible();
});
