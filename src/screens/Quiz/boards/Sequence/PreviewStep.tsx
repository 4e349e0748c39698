import {useEffect, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {FoodImage} from '../../../../components/FoodImage';
import {FoodName} from '../../../../components/FoodName';
import {IconBadge} from '../../../../components/IconBadge';
import {PicturePanel} from '../../../../components/PicturePanel';
import type {ImageStyle} from '../../../../entities/ImageStyle';
import {useAnnouncement} from '../../../../hooks/useAnnouncement';
import {useFoodLabels} from '../../../../hooks/useFoodLabels';
import {useTimeoutAfterSpeech} from '../../../../hooks/useTimeoutAfterSpeech';
import {useServices} from '../../../../services/useServices';
import {useSpokenName} from '../Puzzle/useSpokenName';

const STEP_DURATION_MS = 1600;

type Props = {
    /** Null in the step before the first food, which leaves time for the spoken instruction. */
    foodId: string | null;
    previewIndex: number;
    imageStyle: ImageStyle;
    isTimerPaused: boolean;
    onTimeout: () => void;
};

/** Shows, speaks and announces one food of the sequence. Mount it once per step. */
export function PreviewStep({foodId, previewIndex, imageStyle, isTimerPaused, onTimeout}: Props): ReactElement {
    const {t} = useTranslation();
    const {narrator} = useServices();
    const getFoodLabels = useFoodLabels();
    const [isSpeaking, setIsSpeaking] = useState(true);
    const label = foodId
        ? t('puzzle.sequence.position', {number: previewIndex + 1, name: getFoodLabels(foodId).name.text})
        : t('puzzle.sequence.previewTip');

    useSpokenName(foodId);
    useAnnouncement(label);
    useTimeoutAfterSpeech(onTimeout, {delayMs: STEP_DURATION_MS, isPaused: isTimerPaused, isSpeaking});

    // The latest sequence is this food's name or, before the first food, the instruction.
    useEffect(() => {
        narrator.waitForSequence().then(() => setIsSpeaking(false));
    }, [narrator]);

    return (
        <PicturePanel hue="blue" label={label}>
            {size =>
                foodId ? (
                    <View style={[styles.food, {width: size}]}>
                        <FoodImage foodId={foodId} variant={imageStyle} size={size * 0.76} />
                        <FoodName foodId={foodId} variant="title" isCentered />
                    </View>
                ) : (
                    <IconBadge icon="eye" hue="blue" size={size * 0.45} />
                )
            }
        </PicturePanel>
    );
}

const styles = StyleSheet.create({
    food: {alignItems: 'center'},
});
