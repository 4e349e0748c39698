/**
 * React Native presses a button in the event that lifts the finger. A browser first emulates a mouse, with hover and
 * focus changes, and clicks in a later task. This clicks at once and cancels the emulation.
 */
export function enablePressOnRelease(): void {
    let isTap = false;

    addEventListener('touchstart', event => {
        isTap = event.touches.length === 1;
    });
    // Chromium sends no touchmove within its tap tolerance.
    addEventListener('touchmove', () => {
        isTap = false;
    });
    addEventListener('touchend', event => {
        const button = event.target instanceof Element ? event.target.closest('button') : null;
        if (isTap && event.cancelable && button) {
            event.preventDefault();
            button.click();
        }
    });
}
