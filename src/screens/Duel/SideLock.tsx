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

type Props = {side: DuelSide; isPaused: boolean};

export function SideLock({side, isPaused}: Props): ReactElement {
    const {t} = useTranslation();
    const {scale} = useScreenSize();
    const hue = SIDE_HUES[side];

    useAnnouncement(`${t(`duel.side.${side}`)}, ${t('duel.locked')}`);

    return (
        <View style={[StyleSheet.absoluteFill, styles.overlay]}>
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
    disc: {borderRadius: RADII.round, backgroundColor: COLORS.surface},
});
