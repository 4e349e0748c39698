import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {SPACING} from '../../../styles/metrics';

type Props = {
    title: string;
    color?: string;
    /** A value or a control at the trailing end. It moves under the title when both do not fit one line. */
    children?: ReactNode;
};

export function RowTitle({title, color, children}: Props): ReactElement {
    return (
        <View style={styles.line}>
            <AppText variant="body" color={color}>
                {title}
            </AppText>
            {children}
        </View>
    );
}

const styles = StyleSheet.create({
    line: {
        flex: 1,
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'center',
        justifyContent: 'space-between',
        columnGap: SPACING.small,
    },
});
