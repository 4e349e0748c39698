import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {CountdownRing} from '../../components/CountdownRing';
import {Icon} from '../../components/Icon';
import type {DuelSide} from '../../entities/DuelResult';
import {useAnnouncement} from '../../hooks/useAnnouncement';
import {useScreenSize} from '../../hooks/useScreenSize';
import {COLORS, HUES} from '../../styles/colors';
import {RADII} from '../../styles/metrics';
import {SIDE_HUES} from './sideHues';
import {LOCK_DURATION_MS} from './useSideTaps';

/** The part of a side's options in which the lock is centred. */
export type LockRegion = 'whole' | 'topHalf' | 'bottomHalf';

type Props = {side: DuelSide; region: LockRegion; isPaused: boolean};

export function SideLock({side, region, isPaused}: Props): ReactElement {
    const {t} = useTranslation();
    const {scale} = useScreenSize();
    const hue = SIDE_HUES[side];

    useAnnouncement(`${t(`duel.side.${side}`)}, ${t('duel.locked')}`);

    return (
        <View style={[StyleSheet.absoluteFill, styles.overlay, region !== 'whole' && styles[region]]}>
            <View accessible aria-label={t('duel.locked')} style={styles.disc}>
                <CountdownRing size={92 * scale} hue={hue} durationMs={LOCK_DURATION_MS} isPaused={isPaused}>
                    <Icon name="lock" size={30 * scale} color={HUES[hue].fill} />
                </CountdownRing>
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    overlay: {alignItems: 'center', justifyContent: 'center'},
    topHalf: {bottom: '50%'},
    bottomHalf: {top: '50%'},
    disc: {borderRadius: RADII.round, backgroundColor: COLORS.surface},
});
