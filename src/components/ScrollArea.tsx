import type {ReactElement, ReactNode} from 'react';
import {ScrollView, StyleSheet} from 'react-native';
import {useScreenPadding} from '../hooks/useScreenPadding';
import {useScreenSize} from '../hooks/useScreenSize';

type Props = {
    /** For a screen's last child: content scrolls under the bottom inset and ends above it. */
    extendsToBottom?: boolean;
    children: ReactNode;
};

export function ScrollArea({extendsToBottom, children}: Props): ReactElement {
    const {paddingBottom} = useScreenPadding();
    const {gap} = useScreenSize();
    const overlap = extendsToBottom ? paddingBottom : 0;

    return (
        <ScrollView
            showsVerticalScrollIndicator={false}
            keyboardShouldPersistTaps="handled"
            automaticallyAdjustKeyboardInsets
            style={[styles.scrollView, {marginBottom: -overlap}]}
            contentContainerStyle={[styles.content, {gap, paddingBottom: overlap}]}>
            {children}
        </ScrollView>
    );
}

const styles = StyleSheet.create({
    scrollView: {flex: 1},
    content: {flexGrow: 1},
});
