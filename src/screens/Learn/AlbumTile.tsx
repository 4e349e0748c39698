import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {FoodImage} from '../../components/FoodImage';
import {LearnedBadge} from '../../components/graphics/LearnedBadge';
import {PressableCard} from '../../components/PressableCard';
import {Romanization} from '../../components/Romanization';
import {useScreenSize} from '../../hooks/useScreenSize';
import {SPACING} from '../../styles/metrics';
import {AlbumTileName} from './AlbumTileName';
import {useAlbumEntry} from './useAlbumEntry';

type Props = {foodId: string; onPress: () => void};

export function AlbumTile({foodId, onPress}: Props): ReactElement {
    const {scale} = useScreenSize();
    const {name, romanization, label, imageStyle, isLearned} = useAlbumEntry(foodId);

    return (
        <PressableCard label={label} onPress={onPress} style={styles.tile} faceStyle={styles.face}>
            <View style={styles.picture}>
                <FoodImage foodId={foodId} variant={imageStyle} size="100%" resizeMethod="resize" />
            </View>
            <View style={styles.name}>
                <AlbumTileName {...name} />
                <Romanization text={romanization} numberOfLines={2} isCentered />
            </View>
            {isLearned && (
                <View style={styles.badge}>
                    <LearnedBadge size={34 * scale} />
                </View>
            )}
        </PressableCard>
    );
}

const styles = StyleSheet.create({
    tile: {flexGrow: 1},
    face: {paddingTop: SPACING.tiny, paddingBottom: SPACING.small},
    picture: {alignSelf: 'center', width: '86%', aspectRatio: 1},
    name: {flexGrow: 1, justifyContent: 'center'},
    badge: {position: 'absolute', top: SPACING.tiny, right: 0},
});
