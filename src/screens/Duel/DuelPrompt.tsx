import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {AppText} from '../../components/AppText';
import {FoodImage} from '../../components/FoodImage';
import {FoodName} from '../../components/FoodName';
import {PicturePanel} from '../../components/PicturePanel';
import {SpeakerButton} from '../../components/SpeakerButton';
import type {ImageStyle} from '../../entities/ImageStyle';
import {useContentWidth} from '../../hooks/useContentWidth';
import {useFoodLabels} from '../../hooks/useFoodLabels';
import {useInstruction} from '../../hooks/useInstruction';
import {COLORS} from '../../styles/colors';
import type {DuelQuestion} from './duelQuestion';

/** DuelLayout's middle column, as a fraction of the content width. */
const NAME_WIDTH_FRACTION = 0.24;

type Props = {question: DuelQuestion; imageStyle: ImageStyle};

export function DuelPrompt({question, imageStyle}: Props): ReactElement {
    const {t} = useTranslation();
    const contentWidth = useContentWidth({isFullWidth: true});
    const instruction = useInstruction(question);
    const getFoodLabels = useFoodLabels();
    const {name} = getFoodLabels(question.targetId);

    return (
        <>
            <AppText variant="body" color={COLORS.secondaryText} isCentered>
                {instruction.text}
            </AppText>
            {question.kind === 'name' ? (
                <PicturePanel hue="yellow" label={t('play.promptLabel.picture')} style={styles.panel}>
                    {size => <FoodImage foodId={question.targetId} variant={imageStyle} size={size} />}
                </PicturePanel>
            ) : (
                <>
                    <FoodName
                        foodId={question.targetId}
                        variant="display"
                        fitWidth={contentWidth * NAME_WIDTH_FRACTION}
                        isCentered
                    />
                    <SpeakerButton phrase={name} />
                </>
            )}
        </>
    );
}

const styles = StyleSheet.create({
    panel: {alignSelf: 'stretch', maxHeight: 440},
});
