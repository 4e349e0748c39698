import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Star} from '../graphics/Star';
import {PopIn} from '../motion/PopIn';

const POP_INTERVAL_MS = 260;
const STAR_POSES = [
    {sizeRatio: 0.76, rotate: '-14deg'},
    {sizeRatio: 1, rotate: '0deg'},
    {sizeRatio: 0.76, rotate: '14deg'},
];

type Props = {
    starCount: number;
    /** The size of the middle star. */
    size: number;
};

/** Three empty stars, over which the earned ones pop in one by one. */
export function EarnedStars({starCount, size}: Props): ReactElement {
    const {t} = useTranslation();

    return (
        <View accessible role="img" aria-label={t('common.starCount', {count: starCount})} style={styles.row}>
            {STAR_POSES.map(({sizeRatio, rotate}, starIndex) => (
                <View key={rotate} style={{transform: [{rotate}]}}>
                    <Star size={size * sizeRatio} isEarned={false} />
                    {starIndex < starCount && (
                        <PopIn
                            delayMs={(starIndex + 1) * POP_INTERVAL_MS}
                            initialScale={0.1}
                            style={StyleSheet.absoluteFill}>
                            <Star size={size * sizeRatio} isEarned />
                        </PopIn>
                    )}
                </View>
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    row: {flexDirection: 'row', alignItems: 'flex-end', justifyContent: 'center'},
});
