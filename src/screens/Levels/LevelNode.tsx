import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {PopIn} from '../../components/motion/PopIn';
import {PulsingHalo} from '../../components/motion/PulsingHalo';
import {PressableCard} from '../../components/PressableCard';
import {StarRow} from '../../components/StarRow';
import type {LevelProgress} from '../../entities/LevelProgress';
import {useStartSession} from '../../hooks/useStartSession';
import {COLORS} from '../../styles/colors';
import {EDGE_HEIGHT, RADII, SPACING} from '../../styles/metrics';
import {TRACK_HUES} from '../../styles/trackHues';
import {HALO_COLOR} from './mapPalettes';
import {PadlockCover} from './PadlockCover';

const CURRENT_SIZE_RATIO = 1.2;

type Props = {progress: LevelProgress; size: number; isCurrent: boolean};

export function LevelNode({progress, size, isCurrent}: Props): ReactElement {
    const {track, number, unlocked, bestStars} = progress;
    const {t} = useTranslation();
    const startSession = useStartSession();
    const diameter = isCurrent ? size * CURRENT_SIZE_RATIO : size;
    const rimSize = diameter + SPACING.small;
    const unlockedDetail = isCurrent ? t('levels.current') : t('common.starCount', {count: bestStars});

    return (
        <>
            {isCurrent ? (
                <PulsingHalo size={diameter * 1.36} color={HALO_COLOR} />
            ) : (
                <View style={[styles.rim, {width: rimSize, height: rimSize + EDGE_HEIGHT}]} />
            )}
            <View>
                <PressableCard
                    label={t('levels.nodeLabel', {number, detail: unlocked ? unlockedDetail : t('levels.locked')})}
                    variant={unlocked ? 'solid' : 'plain'}
                    hue={isCurrent ? TRACK_HUES[track] : 'green'}
                    radius={RADII.round}
                    isDisabled={!unlocked}
                    onPress={() => startSession({kind: 'level', track, number})}
                    style={{width: diameter, height: diameter + EDGE_HEIGHT}}
                    faceStyle={styles.face}>
                    {unlocked && (
                        <AppText
                            variant="title"
                            color={COLORS.textOnFill}
                            allowFontScaling={false}
                            style={{fontSize: diameter * 0.46}}>
                            {number}
                        </AppText>
                    )}
                </PressableCard>
                <PadlockCover progress={progress} size={diameter} />
                {bestStars > 0 && (
                    <PopIn style={[styles.stars, {bottom: -size * 0.2, width: size * 1.16}]}>
                        <StarRow starCount={bestStars} size={size * 0.33} />
                    </PopIn>
                )}
            </View>
        </>
    );
}

const styles = StyleSheet.create({
    rim: {position: 'absolute', borderRadius: RADII.round, backgroundColor: HALO_COLOR},
    face: {alignItems: 'center', justifyContent: 'center'},
    stars: {
        position: 'absolute',
        alignSelf: 'center',
        paddingVertical: 1,
        borderRadius: RADII.round,
        backgroundColor: COLORS.surface,
        pointerEvents: 'none',
    },
});
