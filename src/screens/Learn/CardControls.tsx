import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Icon} from '../../components/Icon';
import {IconButton} from '../../components/IconButton';
import {PressableCard} from '../../components/PressableCard';
import {useFoodLabels} from '../../hooks/useFoodLabels';
import {useScreenSize} from '../../hooks/useScreenSize';
import {useSpeech} from '../../hooks/useSpeech';
import {COLORS} from '../../styles/colors';
import {EDGE_HEIGHT, RADII} from '../../styles/metrics';

const SPEAKER_SIZES = {compact: 60, regular: 84, tablet: 110};

type Props = {foodIds: string[]; index: number; onIndexChange: (index: number) => void};

export function CardControls({foodIds, index, onIndexChange}: Props): ReactElement {
    const {t} = useTranslation();
    const {speakPhrases} = useSpeech();
    const getFoodLabels = useFoodLabels();
    const speakerSize = SPEAKER_SIZES[useScreenSize().sizeClass];
    const {name} = getFoodLabels(foodIds[index]);

    return (
        <View style={[styles.row, {gap: speakerSize * 0.66}]}>
            <IconButton
                icon="arrow-left"
                label={t('learn.previousCard')}
                isDisabled={index === 0}
                onPress={() => onIndexChange(index - 1)}
            />
            <PressableCard
                label={t('common.listen', {text: name.text})}
                variant="solid"
                hue="blue"
                radius={RADII.round}
                onPress={() => speakPhrases([name])}
                style={{width: speakerSize, height: speakerSize + EDGE_HEIGHT}}
                faceStyle={styles.speakerFace}>
                <Icon name="volume-high" size={speakerSize * 0.4} color={COLORS.textOnFill} />
            </PressableCard>
            <IconButton
                icon="arrow-right"
                label={t('learn.nextCard')}
                isDisabled={index === foodIds.length - 1}
                onPress={() => onIndexChange(index + 1)}
            />
        </View>
    );
}

const styles = StyleSheet.create({
    row: {flexDirection: 'row', alignItems: 'center', justifyContent: 'center'},
    speakerFace: {alignItems: 'center', justifyContent: 'center'},
});
