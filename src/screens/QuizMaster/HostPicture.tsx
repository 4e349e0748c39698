import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {FoodImage} from '../../components/FoodImage';
import {FoodName} from '../../components/FoodName';
import {PopIn} from '../../components/motion/PopIn';
import {Panel} from '../../components/Panel';
import {PicturePanel} from '../../components/PicturePanel';
import {SpeakerButton} from '../../components/SpeakerButton';
import {useFoodLabels} from '../../hooks/useFoodLabels';
import {useScreenSize} from '../../hooks/useScreenSize';
import {useAppSelector} from '../../store/hooks';
import {selectCurrentTargetId, selectLiveSession} from '../../store/sessionSelectors';
import {getHeadlineVariant} from '../../styles/getHeadlineVariant';
import {RADII, SPACING} from '../../styles/metrics';

/** The current food, with its name over the picture's bottom edge once it is revealed. */
export function HostPicture(): ReactElement {
    const {t} = useTranslation();
    const {sizeClass} = useScreenSize();
    const foodId = useAppSelector(selectCurrentTargetId);
    const imageStyle = useAppSelector(state => selectLiveSession(state).imageStyle);
    const isRevealed = useAppSelector(state => selectLiveSession(state).phase === 'feedback');
    const getFoodLabels = useFoodLabels();
    const {name} = getFoodLabels(foodId);
    const nameVariants = {compact: 'title', regular: getHeadlineVariant(name.text), tablet: 'display'} as const;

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
                        <FoodName foodId={foodId} variant={nameVariants[sizeClass]} hasTranslation isCentered />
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
