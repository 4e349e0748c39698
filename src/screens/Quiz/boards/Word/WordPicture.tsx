import {memo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {FoodImage} from '../../../../components/FoodImage';
import {Reaction} from '../../../../components/motion/Reaction';
import {PicturePanel} from '../../../../components/PicturePanel';
import {SpeakerButton} from '../../../../components/SpeakerButton';
import type {ImageStyle} from '../../../../entities/ImageStyle';
import type {Outcome} from '../../../../entities/Outcome';
import {useFoodLabels} from '../../../../hooks/useFoodLabels';
import {SPACING} from '../../../../styles/metrics';
import {getRectStyle, type Rect} from '../Puzzle/geometry';

type Props = {foodId: string; imageStyle: ImageStyle; rect: Rect; outcome: Outcome | null};

/** The food to spell, with a button that speaks its name. */
export const WordPicture = memo(({foodId, imageStyle, rect, outcome}: Props): ReactElement => {
    const {t} = useTranslation();
    const getFoodLabels = useFoodLabels();

    return (
        <Reaction outcome={outcome} style={getRectStyle(rect)}>
            <PicturePanel hue="green" label={t('play.promptLabel.picture')}>
                {size => <FoodImage foodId={foodId} variant={imageStyle} size={size} />}
            </PicturePanel>
            <View style={styles.speaker}>
                <SpeakerButton phrase={getFoodLabels(foodId).name} label={t('puzzle.word.hearName')} />
            </View>
        </Reaction>
    );
});

const styles = StyleSheet.create({
    speaker: {position: 'absolute', right: SPACING.medium, bottom: SPACING.medium},
});
