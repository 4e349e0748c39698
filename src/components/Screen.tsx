import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useScreenPadding} from '../hooks/useScreenPadding';
import {useScreenSize} from '../hooks/useScreenSize';
import {COLORS} from '../styles/colors';
import {MAX_CONTENT_WIDTH} from '../styles/metrics';

type Props = {
    /** Drawn edge to edge behind the content. */
    backdrop?: ReactNode;
    /** Drawn edge to edge over the content, which it hides from screen readers. */
    dialog?: ReactNode;
    /** Lifts MAX_CONTENT_WIDTH, for screens laid out for landscape. */
    isFullWidth?: boolean;
    children: ReactNode;
};

export function Screen({backdrop, dialog, isFullWidth, children}: Props): ReactElement {
    const padding = useScreenPadding();
    const {gap} = useScreenSize();

    return (
        <View style={styles.screen}>
            {backdrop && (
                <View aria-hidden style={StyleSheet.absoluteFill}>
                    {backdrop}
                </View>
            )}
            <View collapsable={false} aria-hidden={Boolean(dialog)} style={[styles.safeArea, padding]}>
                <View style={[styles.content, {gap}, !isFullWidth && styles.limitedWidth]}>{children}</View>
            </View>
            {dialog}
        </View>
    );
}

const styles = StyleSheet.create({
    screen: {flex: 1, overflow: 'hidden', backgroundColor: COLORS.background},
    safeArea: {flex: 1, alignItems: 'center'},
    content: {flex: 1, width: '100%'},
    limitedWidth: {maxWidth: MAX_CONTENT_WIDTH},
});
