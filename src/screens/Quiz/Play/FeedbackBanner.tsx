import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Animated, StyleSheet, View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {FoodImage} from '../../../components/FoodImage';
import {MASCOT_FOOD_ID} from '../../../components/Mascot';
import type {Outcome} from '../../../entities/Outcome';
import type {Question} from '../../../entities/Question';
import {useIsReduceMotionEnabled} from '../../../hooks/useAccessibility';
import {useScreenPadding} from '../../../hooks/useScreenPadding';
import {useTimedValue} from '../../../hooks/useTimedValue';
import {HUES} from '../../../styles/colors';
import {RADII, SPACING} from '../../../styles/metrics';
import {useFooterHeight} from '../boards/useFooterHeight';
import {FeedbackDetail} from './FeedbackDetail';

const SLIDE_DURATION_MS = 200;
const BANNER_HUES = {correct: HUES.green, wrong: HUES.yellow};
const HEADLINE_KEYS = {
    correct: ['play.praise.first', 'play.praise.second', 'play.praise.third'],
    wrong: ['play.encouragement.first', 'play.encouragement.second'],
    skipped: ['play.skipped'],
} as const;

type Props = {question: Question; questionIndex: number; correctCount: number; outcome: Outcome};

/** Slides up over the footer and reaches the screen's edges. */
export function FeedbackBanner({question, questionIndex, correctCount, outcome}: Props): ReactElement {
    const {t} = useTranslation();
    const {paddingLeft, paddingRight, paddingBottom} = useScreenPadding();
    const minHeight = useFooterHeight() + paddingBottom;
    const isReduceMotionEnabled = useIsReduceMotionEnabled();
    const progress = useTimedValue(1, {initialValue: 0, durationMs: SLIDE_DURATION_MS});
    const translateY = progress.interpolate({inputRange: [0, 1], outputRange: [minHeight, 0]});
    const motion = isReduceMotionEnabled ? {opacity: progress} : {transform: [{translateY}]};
    const frame = {left: -paddingLeft, right: -paddingRight, bottom: -paddingBottom, minHeight};
    const padding = {paddingLeft, paddingRight, paddingBottom: paddingBottom / 3};
    const hue = BANNER_HUES[outcome];
    const isSkipped = question.kind === 'jigsaw' && outcome === 'wrong';
    const headlineKeys = HEADLINE_KEYS[isSkipped ? 'skipped' : outcome];

    return (
        <Animated.View testID="feedback" style={[styles.banner, frame, padding, motion, {backgroundColor: hue.tint}]}>
            <FoodImage foodId={MASCOT_FOOD_ID} variant="toy" size={minHeight - padding.paddingBottom} />
            <View style={styles.texts}>
                <AppText variant="option" color={hue.text} numberOfLines={1}>
                    {t(headlineKeys[questionIndex % headlineKeys.length])}
                </AppText>
                <FeedbackDetail question={question} correctCount={correctCount} />
            </View>
        </Animated.View>
    );
}

const styles = StyleSheet.create({
    banner: {
        position: 'absolute',
        flexDirection: 'row',
        alignItems: 'center',
        gap: SPACING.small,
        borderTopLeftRadius: RADII.panel,
        borderTopRightRadius: RADII.panel,
    },
    texts: {flex: 1, paddingVertical: SPACING.tiny},
});
