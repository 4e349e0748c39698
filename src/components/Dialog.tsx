import type {ReactElement, ReactNode} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {useAnnouncement} from '../hooks/useAnnouncement';
import {useScreenPadding} from '../hooks/useScreenPadding';
import {useScreenSize} from '../hooks/useScreenSize';
import {COLORS} from '../styles/colors';
import {RADII, SPACING} from '../styles/metrics';
import {AppText} from './AppText';
import {FoodImage} from './FoodImage';
import {PopIn} from './motion/PopIn';

const WIDTH = 330;
const TOY_SIZE = 150;
/** A screen lower than this, such as a phone in landscape, has no room for the toy. */
const TOY_MIN_SCREEN_HEIGHT = 500;

type Props = {
    title: string;
    /** The toy that peeks over the dialog's top edge. */
    toyFoodId: string;
    children: ReactNode;
};

/** Goes in a Screen's `dialog` prop: Android's Back ignores the navigation library's overlays. */
export function Dialog({title, toyFoodId, children}: Props): ReactElement {
    const padding = useScreenPadding();
    const {height, scale, gap} = useScreenSize();
    const toySize = height < TOY_MIN_SCREEN_HEIGHT ? 0 : TOY_SIZE * scale;

    useAnnouncement(title);

    return (
        <View
            role="dialog"
            aria-modal
            accessibilityViewIsModal
            aria-label={title}
            style={[StyleSheet.absoluteFill, styles.scrim]}>
            <ScrollView alwaysBounceVertical={false} contentContainerStyle={[styles.content, padding]}>
                <PopIn style={[styles.panel, {gap, maxWidth: WIDTH * scale, marginTop: toySize / 2}]}>
                    {toySize > 0 && (
                        <FoodImage
                            foodId={toyFoodId}
                            variant="toy"
                            size={toySize}
                            style={[styles.toy, {marginTop: -toySize * 0.6, marginBottom: -gap}]}
                        />
                    )}
                    <AppText variant="title" role="heading" isCentered>
                        {title}
                    </AppText>
                    {children}
                </PopIn>
            </ScrollView>
        </View>
    );
}

const styles = StyleSheet.create({
    scrim: {backgroundColor: COLORS.scrim},
    content: {flexGrow: 1, alignItems: 'center', justifyContent: 'center'},
    panel: {width: '100%', padding: SPACING.screen, borderRadius: RADII.panel, backgroundColor: COLORS.background},
    toy: {alignSelf: 'center'},
});
