import {expect} from '@playwright/test';
import {enterTeamNames, findDuelOption, playDuel, rotateToLandscape, startDuel} from '../browser/playTogether';
import {PreviewPage} from '../browser/PreviewPage';
import {test} from '../browser/test';
import {getCenter} from '../browser/TouchDrag';

test('right scores while left holds a button', async ({page}) => {
    const app = await PreviewPage.launchApp(page);
    await startDuel(app, 'duelFindPhoto');
    await rotateToLandscape(app);
    const leftTouch = {id: 0, ...(await getCenter(await findDuelOption(app, 'left', false)))};
    const rightTouch = {id: 1, ...(await getCenter(await findDuelOption(app, 'right', true)))};
    const devTools = await page.context().newCDPSession(page);

    await devTools.send('Input.dispatchTouchEvent', {type: 'touchStart', touchPoints: [leftTouch]});
    await devTools.send('Input.dispatchTouchEvent', {type: 'touchStart', touchPoints: [leftTouch, rightTouch]});
    await devTools.send('Input.dispatchTouchEvent', {type: 'touchEnd', touchPoints: [rightTouch]});

    await expect(app.screen.getByLabel('Blue, 1 point')).toBeVisible();
});

test('1:1 What is this? plays to a winner', async ({page}) => {
    const app = await PreviewPage.launchApp(page);
    await startDuel(app, 'duelWhatIsThis');
    await rotateToLandscape(app);

    await playDuel(app, 6);

    await expect(app.screen.getByRole('heading', {name: 'Red wins!'})).toBeVisible();
});

test('Quiz Master keeps its scores across a rotation', async ({page}) => {
    const app = await PreviewPage.launchApp(page);
    await app.startQuiz('quizMaster');
    await enterTeamNames(app, ['Tigers', 'Pandas', 'Owls']);
    await app.tapButton('Start');
    await app.tapButton('Add a point, Owls');

    await rotateToLandscape(app);
    await app.tapButton('Add a point, Owls');
    await app.tapButton('Finish');

    await expect(app.screen.getByLabel('Owls, 2 points')).toBeVisible();
});
