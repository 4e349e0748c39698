import type {CDPSession, Locator} from '@playwright/test';
import type {Point} from '../../src/styles/metrics';

const MOVE_STEP_COUNT = 3;

export async function getCenter(locator: Locator): Promise<Point> {
    return locator.evaluate(element => {
        const {x, y, width, height} = element.getBoundingClientRect();
        return {x: x + width / 2, y: y + height / 2};
    });
}

/** One touch that drags. Playwright's own touchscreen only taps. */
export class TouchDrag {
    private constructor(
        private readonly devTools: CDPSession,
        private position: Point,
    ) {}

    /** Touches the centre of `source`. */
    static async startDrag(source: Locator) {
        const page = source.page();
        const {x, y} = await getCenter(source);
        const drag = new TouchDrag(await page.context().newCDPSession(page), {x, y});
        await drag.dispatchTouch('touchStart', [{x, y}]);
        return drag;
    }

    async moveTo(target: Point) {
        const {x, y} = this.position;
        for (let stepNumber = 1; stepNumber <= MOVE_STEP_COUNT; stepNumber++) {
            const fraction = stepNumber / MOVE_STEP_COUNT;
            this.position = {x: x + (target.x - x) * fraction, y: y + (target.y - y) * fraction};
            await this.dispatchTouch('touchMove', [this.position]);
        }
    }

    releaseTouch() {
        return this.dispatchTouch('touchEnd', []);
    }

    cancelTouch() {
        return this.dispatchTouch('touchCancel', []);
    }

    private async dispatchTouch(type: 'touchStart' | 'touchMove' | 'touchEnd' | 'touchCancel', touchPoints: Point[]) {
        await this.devTools.send('Input.dispatchTouchEvent', {type, touchPoints});
    }
}
