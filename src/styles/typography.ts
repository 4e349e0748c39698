import type {FontWeight} from './fonts';

export const TEXT_VARIANTS = {
    display: {fontSize: 46, weight: 'semibold'},
    title: {fontSize: 28, weight: 'semibold'},
    option: {fontSize: 24, weight: 'semibold'},
    button: {fontSize: 22, weight: 'semibold'},
    section: {fontSize: 20, weight: 'semibold'},
    body: {fontSize: 18, weight: 'medium'},
    label: {fontSize: 16, weight: 'semibold'},
    caption: {fontSize: 15, weight: 'medium'},
} as const satisfies Record<string, {fontSize: number; weight: FontWeight}>;

export type TextVariant = keyof typeof TEXT_VARIANTS;

/** Play screens never scroll, so the system font scale applies only up to this factor. */
export const MAX_FONT_SCALE = 1.4;
/** Enlargement stops at this size, so large variants grow less than small ones. */
export const MAX_ENLARGED_FONT_SIZE = 26;

export function getMaxFontScale(variant: TextVariant): number {
    return Math.min(MAX_FONT_SCALE, Math.max(1, MAX_ENLARGED_FONT_SIZE / TEXT_VARIANTS[variant].fontSize));
}
