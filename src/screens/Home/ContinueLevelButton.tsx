import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {IconBadge} from '../../components/IconBadge';
import {PressableCard} from '../../components/PressableCard';
import {useScreenSize} from '../../hooks/useScreenSize';
import {useStartSession} from '../../hooks/useStartSession';
import {useAppSelector} from '../../store/hooks';
import {selectContinueLevel} from '../../store/progressSelectors';
import {COLORS} from '../../styles/colors';
import {RADII, SPACING} from '../../styles/metrics';

export function ContinueLevelButton(): ReactElement {
    const {t} = useTranslation();
    const {sizeClass, scale, gap} = useScreenSize();
    const startSession = useStartSession();
    const {track, number} = useAppSelector(selectContinueLevel);
    const levelName = t('home.levelName', {trackName: t(`track.${track}`), number});

    return (
        <PressableCard
            label={`${t('home.continueLevel')}, ${levelName}`}
            variant="solid"
            hue="green"
            radius={RADII.button * scale}
            onPress={() => startSession({kind: 'level', track, number})}
            faceStyle={[styles.face, {padding: gap}, sizeClass === 'tablet' && styles.centered]}>
            <IconBadge icon="play" hue="green" variant="tint" size={56 * scale} style={styles.badge} />
            <View style={styles.texts}>
                <AppText variant="title" color={COLORS.textOnFill} numberOfLines={1}>
                    {t('home.continueLevel')}
                </AppText>
                <AppText variant="section" color={COLORS.textOnFill} numberOfLines={1}>
                    {levelName}
                </AppText>
            </View>
        </PressableCard>
    );
}

const styles = StyleSheet.create({
    face: {flexDirection: 'row', alignItems: 'center', gap: SPACING.medium},
    badge: {backgroundColor: COLORS.surface},
    centered: {justifyContent: 'center', gap: SPACING.screen},
    texts: {flexShrink: 1},
});
