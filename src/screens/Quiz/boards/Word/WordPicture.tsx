import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {FoodImage} from '../../../../components/FoodImage';
import {PicturePanel} from '../../../../components/PicturePanel';
import {SpeakerButton} from '../../../../components/SpeakerButton';
import type {ImageStyle} from '../../../../entities/ImageStyle';
import {useFoodLabels} from '../../../../hooks/useFoodLabels';
import {SPACING} from '../../../../styles/metrics';

type Props = {foodId: string; imageStyle: ImageStyle};

/** The food to spell, with a button that speaks its name. Fills its parent. */
export function WordPicture({foodId, imageStyle}: Props): ReactElement {
    const {t} = useTranslation();
    const getFoodLabels = useFoodLabels();

    return (
        <>
            <PicturePanel hue="green" label={t('play.promptLabel.picture')}>
                {size => <FoodImage foodId={foodId} variant={imageStyle} size={size} />}
            </PicturePanel>
            <View style={styles.speaker}>
                <SpeakerButton phrase={getFoodLabels(foodId).name} label={t('puzzle.word.hearName')} />
            </View>
        </>
    );
}

const styles = StyleSheet.create({
    speaker: {position: 'absolute', right: SPACING.medium, bottom: SPACING.medium},
});
