import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {IconBadge} from '../../../components/IconBadge';
import {PressableCard} from '../../../components/PressableCard';
import {StarRow} from '../../../components/StarRow';
import {getMode} from '../../../data/modes';
import type {ModeId} from '../../../entities/QuizMode';
import {useScreenSize} from '../../../hooks/useScreenSize';
import {useNavigator} from '../../../navigation/useNavigator';
import {useAppSelector} from '../../../store/hooks';
import {selectModeBestStars} from '../../../store/progressSelectors';
import {countWords} from '../../../styles/countWords';
import {COLORS} from '../../../styles/colors';
import {SPACING} from '../../../styles/metrics';
import {ModeIllustration} from './ModeIllustration';

export function ModeTile({modeId}: {modeId: ModeId}): ReactElement {
    const {t} = useTranslation();
    const navigator = useNavigator();
    const {scale} = useScreenSize();
    const starCount = useAppSelector(state => selectModeBestStars(state, modeId));
    const {kind} = getMode(modeId);
    const name = t(`mode.${modeId}`);
    const earnsStars = kind !== 'host';

    return (
        <PressableCard
            label={earnsStars ? `${name}, ${t('common.starCount', {count: starCount})}` : name}
            onPress={() => navigator.pushScreen({name: 'Quiz/Setup', modeId, initialCategoryId: null})}
            style={styles.tile}
            faceStyle={styles.face}>
            <ModeIllustration modeId={modeId} />
            <View style={[styles.name, {minHeight: 40 * scale}]}>
                <AppText variant="label" numberOfLines={countWords(name)} isCentered>
                    {name}
                </AppText>
            </View>
            {earnsStars ? (
                <StarRow starCount={starCount} size={24 * scale} />
            ) : (
                <AppText variant="caption" color={COLORS.secondaryText} isCentered>
                    {t('quizList.teamRange')}
                </AppText>
            )}
            {kind === 'voice' && <IconBadge icon="microphone" hue="purple" size={30 * scale} style={styles.badge} />}
        </PressableCard>
    );
}

const styles = StyleSheet.create({
    tile: {flexGrow: 1},
    face: {gap: SPACING.tiny, padding: 5},
    name: {flexGrow: 1, justifyContent: 'center'},
    badge: {position: 'absolute', top: -SPACING.small, right: -2},
});
