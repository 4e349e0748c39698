import {Children, type ReactElement, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useScreenSize} from '../hooks/useScreenSize';

type Props = {
    columnCount: number;
    /** Rows share the parent's height equally; otherwise each is as high as its content. */
    fillsHeight?: boolean;
    children: ReactNode;
};

/** Equal-width columns. A child with `flexGrow: 1` fills its cell. */
export function Grid({columnCount, fillsHeight, children}: Props): ReactElement {
    const {gap} = useScreenSize();
    const cells = Children.toArray(children);
    const rowCount = Math.ceil(cells.length / columnCount);

    return (
        <View style={[{gap}, fillsHeight && styles.flexible]}>
            {Array.from({length: rowCount}, (_row, rowIndex) => (
                <View key={rowIndex} style={[styles.row, {gap}, fillsHeight && styles.flexible]}>
                    {Array.from({length: columnCount}, (_column, columnIndex) => (
                        <View key={columnIndex} style={styles.flexible}>
                            {cells[rowIndex * columnCount + columnIndex]}
                        </View>
                    ))}
                </View>
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    row: {flexDirection: 'row'},
    flexible: {flex: 1},
});
