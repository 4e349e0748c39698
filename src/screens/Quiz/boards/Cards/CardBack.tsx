import {createContext, type ReactElement, useContext} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Path} from 'react-native-svg';
import {IconBadge} from '../../../../components/IconBadge';
import {COLORS, HUES} from '../../../../styles/colors';
import {BORDER_WIDTH, EDGE_HEIGHT, RADII} from '../../../../styles/metrics';

const DOT_COORDINATES = [12, 31, 50, 69, 88];
// One path for all dots, since every SVG element is a native view.
const DOTS_PATH = DOT_COORDINATES.flatMap(y =>
    DOT_COORDINATES.map(x => `M${x - 3} ${y}a3 3 0 1 0 6 0a3 3 0 1 0 -6 0`),
).join('');

/** Shades the back in a flip's first frame, without rendering the animated views around it. */
export const IsFaceUpContext = createContext(false);

/** Dots around a leaf. It fills its parent. */
export function CardBack({cardWidth}: {cardWidth: number}): ReactElement {
    const isFaceUp = useContext(IsFaceUpContext);

    return (
        <View testID="back-side" style={[styles.back, isFaceUp && styles.shaded]}>
            <Svg width="100%" height="100%" viewBox="0 0 100 100" style={StyleSheet.absoluteFill}>
                <Path d={DOTS_PATH} fill={COLORS.surface} fillOpacity={0.2} />
            </Svg>
            <IconBadge icon="leaf" hue="green" variant="tint" size={cardWidth * 0.5} style={styles.badge} />
        </View>
    );
}

const styles = StyleSheet.create({
    back: {
        flex: 1,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: RADII.card,
        // Without side borders, Android and iOS do not curve the bottom border around the corners.
        borderWidth: BORDER_WIDTH,
        borderBottomWidth: BORDER_WIDTH + EDGE_HEIGHT,
        borderColor: HUES.blue.edge,
        backgroundColor: HUES.blue.fill,
    },
    shaded: {backgroundColor: HUES.blue.edge},
    badge: {backgroundColor: COLORS.surface},
});
