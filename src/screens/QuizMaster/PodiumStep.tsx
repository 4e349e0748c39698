import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {FoodImage} from '../../components/FoodImage';
import {Icon} from '../../components/Icon';
import {PopIn} from '../../components/motion/PopIn';
import {useScoreLabel} from '../../hooks/useScoreLabel';
import {useScreenSize} from '../../hooks/useScreenSize';
import {COLORS, HUES} from '../../styles/colors';
import {getFittingFontSize} from '../../styles/getFittingFontSize';
import {RADII, SPACING, type Size} from '../../styles/metrics';
import {TEXT_VARIANTS} from '../../styles/typography';
import {TEAM_STYLES} from './teamStyles';

/** A step's share of the podium's height, for ranks 1 to 4. */
const HEIGHT_RATIOS = [0.56, 0.45, 0.36, 0.28];
const ENTRANCE_INTERVAL_MS = 200;
const NAME_LINE_COUNT = 2;
const MIN_NAME_FONT_SIZE = 10;
// Fractions of the step's width.
const MAX_NAME_SIZE_RATIO = 0.165;
const NAME_WIDTH_RATIO = 0.72;

type Props = {
    teamIndex: number;
    name: string;
    score: number;
    rank: number;
    /** The space for the step and its toy. */
    size: Size;
};

export function PodiumStep({teamIndex, name, score, rank, size}: Props): ReactElement {
    const scoreLabel = useScoreLabel(name, score);
    const {scale} = useScreenSize();
    const {hue, toyFoodId} = TEAM_STYLES[teamIndex];
    const toySize = Math.min(size.width, size.height * 0.32);
    // The name already fills its step, so the system font scale does not apply to it.
    const nameFontSize = Math.min(
        size.width * MAX_NAME_SIZE_RATIO,
        TEXT_VARIANTS.title.fontSize * scale,
        getFittingFontSize(name, size.width * NAME_WIDTH_RATIO, NAME_LINE_COUNT),
    );
    const scoreFontSize = Math.min(size.width * 0.5, size.height * 0.14);
    const minHeight = size.height * HEIGHT_RATIOS[rank - 1];

    return (
        <View accessible aria-label={scoreLabel} style={styles.column}>
            <PopIn delayMs={(HEIGHT_RATIOS.length - rank) * ENTRANCE_INTERVAL_MS} initialScale={0.2} style={styles.toy}>
                {rank === 1 && <Icon name="crown" size={toySize * 0.34} color={HUES.yellow.edge} />}
                <FoodImage foodId={toyFoodId} variant="toy" size={toySize} style={{marginBottom: -toySize * 0.1}} />
            </PopIn>
            <View style={[styles.step, {minHeight, backgroundColor: HUES[hue].fill}]}>
                <AppText
                    variant="display"
                    style={{fontSize: scoreFontSize}}
                    language="en"
                    color={COLORS.textOnFill}
                    isCentered>
                    {score}
                </AppText>
                <View style={styles.namePlate}>
                    <AppText
                        variant="title"
                        style={{fontSize: Math.max(nameFontSize, MIN_NAME_FONT_SIZE)}}
                        maxFontSizeMultiplier={1}
                        language="system"
                        numberOfLines={NAME_LINE_COUNT}
                        isCentered>
                        {name}
                    </AppText>
                </View>
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    column: {flex: 1},
    toy: {alignItems: 'center', zIndex: 1},
    step: {padding: SPACING.tiny, borderRadius: RADII.card},
    namePlate: {
        alignSelf: 'center',
        minWidth: '75%',
        maxWidth: '100%',
        paddingVertical: 2,
        paddingHorizontal: SPACING.tiny,
        borderRadius: 10,
        backgroundColor: COLORS.surface,
    },
});
