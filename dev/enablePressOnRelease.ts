/** React renders in a microtask, which runs after each listener of a trusted event but not during `dispatchEvent`. */
function releaseAndClick(touchEnd: TouchEvent, button: HTMLButtonElement): void {
    touchEnd.preventDefault();
    touchEnd.stopPropagation();
    const changedTouches = Array.from(touchEnd.changedTouches);
    touchEnd.target?.dispatchEvent(new TouchEvent('touchend', {bubbles: true, changedTouches}));
    button.click();
}

/**
 * React Native releases and presses a button in the event that lifts the finger, and renders once. A browser first
 * emulates a mouse, with hover and focus changes, and clicks in a later task. This clicks at once and cancels the
 * emulation.
 */
export function enablePressOnRelease(): void {
    let isTap = false;

    function handleTouchEnd(event: TouchEvent): void {
        const button = event.target instanceof Element ? event.target.closest('button') : null;
        if (isTap && event.isTrusted && event.cancelable && button) {
            releaseAndClick(event, button);
        }
    }

    addEventListener('touchstart', event => {
        isTap = event.touches.length === 1;
    });
    // Chromium sends no touchmove within its tap tolerance.
    addEventListener('touchmove', () => {
        isTap = false;
    });
    // A listener on window would run before Playwright's, which cancels a trial tap.
    document.addEventListener('touchend', handleTouchEnd, {capture: true});
}
