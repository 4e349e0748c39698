import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useResultAnnouncement} from '../../hooks/useResultAnnouncement';
import {useScreenSize} from '../../hooks/useScreenSize';
import {type Hue, HUES} from '../../styles/colors';
import {RADII, SPACING} from '../../styles/metrics';
import {AppText} from '../AppText';
import {Confetti} from '../motion/Confetti';

type Props = {hue: Hue; headline: string; children: ReactNode};

/** Names the winner of a game for several players, above confetti. The children reach its bottom edge. */
export function CelebrationPanel({hue, headline, children}: Props): ReactElement {
    const {height, gap, sizeClass} = useScreenSize();
    const backgroundColor = HUES[hue].tint;

    useResultAnnouncement(headline);

    return (
        <View style={[styles.panel, {gap, paddingTop: gap * 1.5, backgroundColor}]}>
            <AppText
                variant={sizeClass === 'tablet' ? 'display' : 'title'}
                role="heading"
                color={HUES[hue].text}
                isCentered
                style={styles.headline}>
                {headline}
            </AppText>
            <View style={[styles.content, {gap, paddingHorizontal: gap}]}>
                <Confetti height={height * 0.45} />
                {children}
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    panel: {flex: 1, overflow: 'hidden', borderRadius: RADII.panel},
    headline: {flexShrink: 0, paddingHorizontal: SPACING.small},
    content: {flex: 1},
});
