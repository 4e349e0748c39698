import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../../../components/AppText';
import {FoodName} from '../../../../components/FoodName';
import {Icon} from '../../../../components/Icon';
import {PopIn} from '../../../../components/motion/PopIn';
import {LANGUAGE_NAMES} from '../../../../data/languages';
import {useContentWidth} from '../../../../hooks/useContentWidth';
import {useFoodLabels} from '../../../../hooks/useFoodLabels';
import {useScreenSize} from '../../../../hooks/useScreenSize';
import {MAX_ATTEMPT_COUNT, type AttemptStatus} from '../../../../rules/voiceAttempts';
import {useAppSelector} from '../../../../store/hooks';
import {selectUiLanguage} from '../../../../store/profileSelectors';
import {COLORS, HUES} from '../../../../styles/colors';
import {SPACING} from '../../../../styles/metrics';
import {useFooterHeight} from '../useFooterHeight';
import {MicrophoneButton} from './MicrophoneButton';

const MICROPHONE_SCREEN_HEIGHT_RATIO = 0.2;
/** Fits both text lines at MAX_FONT_SCALE, so that the picture keeps its size in every status. */
const TEXT_AREA_HEIGHT = 84;

type Props = {foodId: string; status: AttemptStatus; attemptNumber: number; onSpeak: () => void};

/** The microphone and its status; the food's name replaces them once the question is answered. */
export function AttemptControls({foodId, status, attemptNumber, onSpeak}: Props): ReactElement {
    const {t} = useTranslation();
    const {height, scale} = useScreenSize();
    const contentWidth = useContentWidth();
    const footerHeight = useFooterHeight();
    const getFoodLabels = useFoodLabels();
    const {name} = getFoodLabels(foodId);
    const isForeignLanguage = useAppSelector(selectUiLanguage) !== name.language;
    const microphoneSize = height * MICROPHONE_SCREEN_HEIGHT_RATIO;
    const minHeight = microphoneSize + TEXT_AREA_HEIGHT * scale;

    if (status === 'correct' || status === 'revealed') {
        return (
            <PopIn style={[styles.area, {minHeight, paddingBottom: footerHeight}]}>
                <FoodName foodId={foodId} variant="display" fitWidth={contentWidth} isCentered />
            </PopIn>
        );
    }

    return (
        <View style={[styles.area, {minHeight}]}>
            <MicrophoneButton size={microphoneSize} status={status} onPress={onSpeak} />
            <AppText variant="option" numberOfLines={1} isCentered>
                {t(`voice.status.${status}`)}
            </AppText>
            <View style={styles.captions}>
                {isForeignLanguage && (
                    <View style={styles.language}>
                        <Icon name="language" size={16 * scale} color={HUES.purple.text} />
                        <AppText variant="label" language={name.language} color={HUES.purple.text}>
                            {LANGUAGE_NAMES[name.language]}
                        </AppText>
                    </View>
                )}
                <AppText variant="caption" color={COLORS.secondaryText}>
                    {t('voice.attempt', {attemptNumber, attemptCount: MAX_ATTEMPT_COUNT})}
                </AppText>
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    area: {alignItems: 'center', justifyContent: 'center', gap: SPACING.tiny},
    captions: {flexDirection: 'row', alignItems: 'center', gap: SPACING.large},
    language: {flexDirection: 'row', alignItems: 'center', gap: 6},
});
