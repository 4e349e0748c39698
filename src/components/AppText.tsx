import type {ReactElement} from 'react';
import {StyleSheet, Text, type TextProps} from 'react-native';
import type {Language} from '../entities/Language';
import {useScreenSize} from '../hooks/useScreenSize';
import {useAppSelector} from '../store/hooks';
import {selectUiLanguage} from '../store/profileSelectors';
import {COLORS} from '../styles/colors';
import {FONT_FAMILIES} from '../styles/fonts';
import {getFittingFontSize} from '../styles/getFittingFontSize';
import {getMaxFontScale, TEXT_VARIANTS, type TextVariant} from '../styles/typography';

const SYSTEM_FONT_WEIGHTS = {medium: '500', semibold: '700'} as const;
/** The Japanese font's glyphs fill more of their em square than the other fonts' do. */
const JAPANESE_SCALE = 0.9;
/** White on a fill has enough contrast only as WCAG's large text. */
const MIN_FONT_SIZE_ON_FILL = 19;
const MIN_FITTED_FONT_SIZE = 17;

type Props = TextProps & {
    variant: TextVariant;
    color?: string;
    /**
     * The content's language, which selects the font; the default is the UI language. The bundled fonts are subsets,
     * so romanisation and typed text use 'system'.
     */
    language?: Language | 'system';
    isCentered?: boolean;
    /** A string shrinks until it fits one line of this width, and wraps only below MIN_FITTED_FONT_SIZE. */
    fitWidth?: number;
};

export function AppText({
    variant,
    color = COLORS.text,
    language,
    isCentered,
    fitWidth,
    style,
    ...textProps
}: Props): ReactElement {
    const uiLanguage = useAppSelector(selectUiLanguage);
    const {scale} = useScreenSize();
    const {fontSize, weight} = TEXT_VARIANTS[variant];
    const languageScale = (language ?? uiLanguage) === 'ja' ? JAPANESE_SCALE : 1;
    const minFontSize = color === COLORS.textOnFill ? MIN_FONT_SIZE_ON_FILL : 0;
    const maxFontSize =
        fitWidth === undefined
            ? Infinity
            : Math.max(MIN_FITTED_FONT_SIZE, getFittingFontSize(String(textProps.children), fitWidth));
    const scaledFontSize = Math.min(Math.max(fontSize * scale * languageScale, minFontSize), maxFontSize);
    const font =
        language === 'system'
            ? {fontWeight: SYSTEM_FONT_WEIGHTS[weight]}
            : {fontFamily: FONT_FAMILIES[language ?? uiLanguage][weight]};

    return (
        <Text
            maxFontSizeMultiplier={Math.min(getMaxFontScale(variant), maxFontSize / scaledFontSize)}
            adjustsFontSizeToFit={textProps.numberOfLines !== undefined}
            style={[styles.text, font, {color, fontSize: scaledFontSize}, isCentered && styles.centered, style]}
            {...textProps}
        />
    );
}

const styles = StyleSheet.create({
    text: {flexShrink: 1, includeFontPadding: false},
    centered: {textAlign: 'center'},
});
