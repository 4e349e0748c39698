import type {ReactElement} from 'react';
import {Pressable, StyleSheet, View} from 'react-native';
import type {ImageStyle} from '../entities/ImageStyle';
import {useFoodLabels} from '../hooks/useFoodLabels';
import {useGuardedPress} from '../hooks/useGuardedPress';
import {useScreenSize} from '../hooks/useScreenSize';
import {COLORS} from '../styles/colors';
import {RADII, SPACING} from '../styles/metrics';
import {AppText} from './AppText';
import {FoodImage} from './FoodImage';
import {FoodName} from './FoodName';
import {SpeakerButton} from './SpeakerButton';

type Props = {foodId: string; imageStyle: ImageStyle; caption?: string; onPress: () => void};

export function FoodRow({foodId, imageStyle, caption, onPress}: Props): ReactElement {
    const {scale} = useScreenSize();
    const handlePress = useGuardedPress(onPress);
    const getFoodLabels = useFoodLabels();
    const {name} = getFoodLabels(foodId);

    return (
        <View style={styles.row}>
            <Pressable
                role="button"
                aria-label={caption === undefined ? name.text : `${name.text}, ${caption}`}
                onPress={handlePress}
                style={({pressed}) => [styles.food, pressed && styles.pressed]}>
                <FoodImage foodId={foodId} variant={imageStyle} size={56 * scale} />
                <View style={styles.texts}>
                    <FoodName foodId={foodId} variant="section" hasTranslation />
                    {caption !== undefined && (
                        <AppText variant="caption" color={COLORS.secondaryText}>
                            {caption}
                        </AppText>
                    )}
                </View>
            </Pressable>
            <SpeakerButton phrase={name} />
        </View>
    );
}

const styles = StyleSheet.create({
    row: {flexDirection: 'row', alignItems: 'center', paddingHorizontal: SPACING.small, paddingVertical: SPACING.tiny},
    food: {flex: 1, flexDirection: 'row', alignItems: 'center', gap: SPACING.medium, borderRadius: RADII.small},
    texts: {flex: 1},
    pressed: {backgroundColor: COLORS.emptySlot},
});
