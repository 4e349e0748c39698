import {memo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {ScoreBounce} from '../../components/motion/ScoreBounce';
import type {DuelSide} from '../../entities/DuelResult';
import {useScoreLabel} from '../../hooks/useScoreLabel';
import {useScreenSize} from '../../hooks/useScreenSize';
import {COLORS, HUES} from '../../styles/colors';
import {RADII, SPACING} from '../../styles/metrics';
import {SIDE_HUES} from './sideHues';

const BADGE_HEIGHTS = {compact: 34, regular: 42, tablet: 76};

type Props = {side: DuelSide; score: number; isMirrored: boolean};

export const SideScore = memo(({side, score, isMirrored}: Props): ReactElement => {
    const {t} = useTranslation();
    const {sizeClass} = useScreenSize();
    const isTablet = sizeClass === 'tablet';
    const minHeight = BADGE_HEIGHTS[sizeClass];
    const name = t(`duel.side.${side}`);
    const scoreLabel = useScoreLabel(name, score);

    return (
        <View accessible aria-label={scoreLabel} style={[styles.row, isMirrored && styles.mirrored]}>
            <View
                style={[
                    styles.badge,
                    {minHeight, minWidth: minHeight * 1.25, backgroundColor: HUES[SIDE_HUES[side]].fill},
                ]}>
                <ScoreBounce score={score}>
                    <AppText variant={isTablet ? 'display' : 'title'} color={COLORS.textOnFill}>
                        {score}
                    </AppText>
                </ScoreBounce>
            </View>
            <AppText variant={isTablet ? 'title' : 'section'}>{name}</AppText>
        </View>
    );
});

const styles = StyleSheet.create({
    row: {flexDirection: 'row', alignItems: 'center', gap: SPACING.small},
    mirrored: {flexDirection: 'row-reverse'},
    badge: {alignItems: 'center', justifyContent: 'center', borderRadius: RADII.small},
});
