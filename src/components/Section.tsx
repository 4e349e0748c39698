import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {SPACING} from '../styles/metrics';
import {AppText} from './AppText';

type Props = {title: string; children: ReactNode};

export function Section({title, children}: Props): ReactElement {
    return (
        <View style={styles.section}>
            <AppText variant="section" role="heading">
                {title}
            </AppText>
            {children}
        </View>
    );
}

const styles = StyleSheet.create({
    section: {gap: SPACING.small},
});
