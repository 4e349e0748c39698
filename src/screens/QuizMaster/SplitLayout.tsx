import type {ReactElement, ReactNode} from 'react';
import {type DimensionValue, StyleSheet, View} from 'react-native';
import {useScreenSize} from '../../hooks/useScreenSize';

type Props = {main: ReactNode; sidebarWidth: DimensionValue; children: ReactNode};

/** Puts the children beside `main` in landscape and below it in portrait. */
export function SplitLayout({main, sidebarWidth, children}: Props): ReactElement {
    const {isLandscape, gap} = useScreenSize();

    return (
        <View style={[styles.frame, {gap}, isLandscape && styles.row]}>
            {main}
            <View style={[styles.sidebar, {gap}, isLandscape && {width: sidebarWidth}]}>{children}</View>
        </View>
    );
}

const styles = StyleSheet.create({
    frame: {flex: 1},
    row: {flexDirection: 'row'},
    sidebar: {justifyContent: 'center'},
});
