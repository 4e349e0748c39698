import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {SPACING} from '../../styles/metrics';
import {PauseButton} from './PauseButton';
import {SessionProgress} from './SessionProgress';

type Props = {
    /** Shown at the trailing end. */
    children?: ReactNode;
};

export function PlayHeader({children}: Props): ReactElement {
    return (
        <View style={styles.header}>
            <PauseButton />
            <SessionProgress />
            {children}
        </View>
    );
}

const styles = StyleSheet.create({
    header: {flexDirection: 'row', alignItems: 'center', gap: SPACING.medium},
});
