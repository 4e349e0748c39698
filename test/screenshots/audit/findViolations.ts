import sharp from 'sharp';
import {type Bitmap, measureContrast} from './measureContrast';
import type {Control, ScreenElements, TextRun} from './readElements';

const MIN_TARGET_SIZE = 48;
/** WCAG 2.2's minimum. A long word has narrow letters, and Undo is the full-size control for them. */
const MIN_LETTER_SIZE = 24;
const LETTER_TEST_IDS = ['placed-tile', 'solution-tile'];

/** WCAG 2 level AA. Large text is 18 pt, or 14 pt in bold. */
function getMinContrast({fontSize, isBold}: TextRun) {
    return fontSize >= (isBold ? 18.66 : 24) ? 3 : 4.5;
}

function findControlViolations({label, testId, width, height}: Control) {
    const violations = [];
    if (label.trim() === '') {
        violations.push(`a ${width}x${height} control has no label`);
    }
    if (Math.min(width, height) < (LETTER_TEST_IDS.includes(testId) ? MIN_LETTER_SIZE : MIN_TARGET_SIZE)) {
        violations.push(`control "${label}" is ${width}x${height}`);
    }
    return violations;
}

function findTextViolations(textRun: TextRun, bitmap: Bitmap) {
    const violations = [];
    const contrast = measureContrast(bitmap, textRun);
    if (contrast !== null && contrast < getMinContrast(textRun)) {
        violations.push(`text "${textRun.text}" has contrast ${contrast.toFixed(2)}`);
    }
    if (textRun.isTruncated && textRun.testId !== 'transcript') {
        violations.push(`text "${textRun.text}" is truncated`);
    }
    return violations;
}

/** Checks one state's labels, target sizes, text contrast and truncation. */
export async function findViolations({controls, textRuns}: ScreenElements, screenshot: Buffer) {
    const bitmap = await sharp(screenshot).raw().toBuffer({resolveWithObject: true});
    return [
        ...controls.flatMap(findControlViolations),
        ...textRuns.flatMap(textRun => findTextViolations(textRun, bitmap)),
    ];
}
