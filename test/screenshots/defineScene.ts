import {expect} from '@playwright/test';
import {enlargeFonts} from '../browser/enlargeFonts';
import {rotateToLandscape} from '../browser/playTogether';
import {PreviewPage, type Records} from '../browser/PreviewPage';
import {test} from '../browser/test';
import {findViolations} from './audit/findViolations';
import {readElements} from './audit/readElements';

const DEVICES = [
    {name: 'small', width: 320, height: 568, portraitInsets: {top: 20}, landscapeInsets: {}},
    {
        name: 'phone',
        width: 390,
        height: 844,
        portraitInsets: {top: 47, bottom: 34},
        landscapeInsets: {left: 47, right: 47, bottom: 21},
    },
    {
        name: 'tablet',
        width: 820,
        height: 1180,
        portraitInsets: {top: 24, bottom: 20},
        landscapeInsets: {top: 24, bottom: 20},
    },
];
const LANGUAGES = (process.env.SCREENSHOT_LANGUAGES ?? 'en,fr,ja').split(',');
const ENTRANCE_DURATION_MS = 600;

type SceneOptions = {records?: Records & {profile?: object}};
type SaveScreenshot = (stateName: string, delayMs?: number) => Promise<void>;

/** Runs `playScene` on each device in each language. Each state is audited and saved in build/screenshots/. */
export function defineScene(
    sceneName: string,
    {records}: SceneOptions,
    playScene: (app: PreviewPage, saveScreenshot: SaveScreenshot, rotateDevice: () => Promise<void>) => Promise<void>,
) {
    for (const {name, width, height, portraitInsets, landscapeInsets} of DEVICES) {
        for (const language of LANGUAGES) {
            test(`${sceneName} ${name}-${language}`, async ({page}) => {
                await page.setViewportSize({width, height});
                const devTools = await page.context().newCDPSession(page);
                await devTools.send('Emulation.setSafeAreaInsetsOverride', {insets: portraitInsets});
                if (process.env.SCREENSHOT_LARGE_FONT) {
                    await enlargeFonts(page);
                }
                const profile = {uiLanguage: language, targetLanguage: language, ...records?.profile};
                const app = await PreviewPage.launchApp(page, {...records, profile});
                const capturedStates = [];

                async function rotateDevice() {
                    await rotateToLandscape(app);
                    await devTools.send('Emulation.setSafeAreaInsetsOverride', {insets: landscapeInsets});
                }

                async function saveScreenshot(stateName: string, delayMs = ENTRANCE_DURATION_MS) {
                    await page.waitForTimeout(delayMs);
                    const elements = await page.evaluate(readElements);
                    const screenshot = await page.screenshot({
                        path: `build/screenshots/${name}-${language}/${stateName}.png`,
                        style: '.controls, .transcript {opacity: 0}',
                    });
                    capturedStates.push({stateName, elements, screenshot});
                }

                await playScene(app, saveScreenshot, rotateDevice);

                for (const {stateName, elements, screenshot} of capturedStates) {
                    expect.soft(await findViolations(elements, screenshot), stateName).toEqual([]);
                }
            });
        }
    }
}
