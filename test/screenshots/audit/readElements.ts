type Box = {x: number; y: number; width: number; height: number};

export type Control = {label: string; testId?: string; width: number; height: number};

export type TextRun = {
    text: string;
    testId?: string;
    firstLineBox: Box;
    color: string;
    fontSize: number;
    isBold: boolean;
    isTruncated: boolean;
};

export type ScreenElements = {controls: Control[]; textRuns: TextRun[]};

/** Runs in the page. A control's size ignores transforms, since it may be in mid-animation. */
export function readElements(): ScreenElements {
    const screen = document.querySelector('[role=dialog]') ?? document.querySelector('.screen:not([inert])');
    const controls = screen.querySelectorAll('[role=button], [role=radio], [role=switch], input');
    const texts = screen.querySelectorAll('[dir=auto]:not([style*="FontAwesome"], input)');

    return {
        controls: [...controls].map(control => ({
            label: control.ariaLabel ?? control.textContent,
            testId: control.dataset.testid,
            width: control.offsetWidth,
            height: control.offsetHeight,
        })),
        textRuns: [...texts].map(text => {
            const {color, fontSize, fontFamily, fontWeight, overflow} = getComputedStyle(text);
            const range = document.createRange();
            range.selectNodeContents(text);
            // Glyphs may exceed their line box by a few pixels; a truncated text lacks a whole line.
            const hasOverflow =
                text.scrollWidth > text.clientWidth + 1 ||
                text.scrollHeight > text.clientHeight + parseFloat(fontSize) / 2;
            return {
                text: text.textContent,
                testId: text.dataset.testid,
                firstLineBox: (range.getClientRects()[0] ?? new DOMRect()).toJSON(),
                color,
                fontSize: parseFloat(fontSize),
                isBold: /Bold|Jua/.test(fontFamily) || Number(fontWeight) >= 700,
                isTruncated: overflow !== 'visible' && hasOverflow,
            };
        }),
    };
}
