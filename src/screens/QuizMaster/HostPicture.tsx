import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {FoodImage} from '../../components/FoodImage';
import {FoodName} from '../../components/FoodName';
import {PopIn} from '../../components/motion/PopIn';
import {Panel} from '../../components/Panel';
import {PicturePanel} from '../../components/PicturePanel';
import {SpeakerButton} from '../../components/SpeakerButton';
import {useContentWidth} from '../../hooks/useContentWidth';
import {useFoodLabels} from '../../hooks/useFoodLabels';
import {useScreenSize} from '../../hooks/useScreenSize';
import {useAppSelector} from '../../store/hooks';
import {selectCurrentTargetId, selectIsFeedbackPhase, selectLiveSession} from '../../store/sessionSelectors';
import {RADII, SPACING} from '../../styles/metrics';

/** SplitLayout's main column less the speaker button, as a fraction of the content width. */
const NAME_WIDTH_FRACTIONS = {portrait: 0.72, landscape: 0.35};

/** The current food, with its name over the picture's bottom edge once it is revealed. */
export function HostPicture(): ReactElement {
    const {t} = useTranslation();
    const {sizeClass, isLandscape} = useScreenSize();
    const contentWidth = useContentWidth({isFullWidth: true});
    const foodId = useAppSelector(selectCurrentTargetId);
    const imageStyle = useAppSelector(state => selectLiveSession(state).imageStyle);
    const isRevealed = useAppSelector(selectIsFeedbackPhase);
    const getFoodLabels = useFoodLabels();
    const {name} = getFoodLabels(foodId);

    return (
        <View style={styles.frame}>
            <PicturePanel hue="green" label={t('play.promptLabel.picture')}>
                {size => (
                    <PopIn key={foodId}>
                        <FoodImage foodId={foodId} variant={imageStyle} size={size} />
                    </PopIn>
                )}
            </PicturePanel>
            {isRevealed && (
                <PopIn style={styles.caption}>
                    <Panel style={styles.namePlate}>
                        <FoodName
                            foodId={foodId}
                            variant={sizeClass === 'compact' ? 'title' : 'display'}
                            fitWidth={contentWidth * NAME_WIDTH_FRACTIONS[isLandscape ? 'landscape' : 'portrait']}
                            hasTranslation
                            isCentered
                        />
                        <SpeakerButton phrase={name} />
                    </Panel>
                </PopIn>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    frame: {flex: 1},
    caption: {alignItems: 'center', marginTop: -SPACING.screen},
    namePlate: {
        maxWidth: '100%',
        flexDirection: 'row',
        alignItems: 'center',
        gap: SPACING.small,
        padding: SPACING.tiny,
        paddingLeft: SPACING.large,
        borderRadius: RADII.panel,
    },
});
