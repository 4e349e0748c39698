import {Children, type ReactElement, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useScreenSize} from '../hooks/useScreenSize';

/** Buttons side by side. They also stack when long labels or a large system font leave no room. */
export function ButtonRow({isStacked, children}: {isStacked?: boolean; children: ReactNode}): ReactElement {
    const {gap} = useScreenSize();

    return (
        <View style={[styles.row, {gap}]}>
            {Children.map(
                children,
                button => button && <View style={[styles.cell, isStacked && styles.fullWidth]}>{button}</View>,
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    row: {flexDirection: 'row', flexWrap: 'wrap'},
    cell: {flexGrow: 1, minWidth: '45%', maxWidth: '100%'},
    fullWidth: {minWidth: '100%'},
});
