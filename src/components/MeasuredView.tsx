import type {ReactElement, ReactNode} from 'react';
import {type StyleProp, StyleSheet, View, type ViewStyle} from 'react-native';
import {useLayoutSize} from '../hooks/useLayoutSize';
import type {Size} from '../styles/metrics';

type Props = {style?: StyleProp<ViewStyle>; children: (size: Size) => ReactNode};

/** Takes the free space of its parent and centres children that depend on its size. They do not affect that size. */
export function MeasuredView({style, children}: Props): ReactElement {
    const [size, handleLayout] = useLayoutSize();

    return (
        <View style={[styles.frame, style]} onLayout={handleLayout}>
            <View style={[StyleSheet.absoluteFill, styles.content]}>{size && children(size)}</View>
        </View>
    );
}

const styles = StyleSheet.create({
    frame: {flex: 1, alignSelf: 'stretch'},
    content: {alignItems: 'center', justifyContent: 'center'},
});
