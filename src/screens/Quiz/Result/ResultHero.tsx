import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {TrackBadge} from '../../../components/graphics/TrackBadge';
import {Mascot} from '../../../components/Mascot';
import {PopIn} from '../../../components/motion/PopIn';
import {EarnedStars} from '../../../components/result/EarnedStars';
import type {Track} from '../../../entities/Level';
import {useScreenSize} from '../../../hooks/useScreenSize';

/** The badge follows the last star. */
const BADGE_DELAY_MS = 1100;
/** Keeps the three stars clear of the close button. */
const MAX_STAR_WIDTH_RATIO = 0.28;

type Props = {starCount: number; height: number; completedTrack?: Track};

export function ResultHero({starCount, height, completedTrack}: Props): ReactElement {
    const {width} = useScreenSize();
    const mascotSize = Math.min(height * 0.62, completedTrack ? width * 0.46 : width);

    return (
        <View style={[styles.hero, {height}]}>
            <EarnedStars starCount={starCount} size={Math.min(height * 0.38, width * MAX_STAR_WIDTH_RATIO)} />
            <View style={styles.row}>
                <Mascot size={mascotSize} />
                {completedTrack && (
                    <PopIn delayMs={BADGE_DELAY_MS} initialScale={0.1}>
                        <TrackBadge track={completedTrack} size={mascotSize * 0.9} isEarned />
                    </PopIn>
                )}
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    hero: {alignItems: 'center', justifyContent: 'center'},
    row: {flexDirection: 'row', alignItems: 'center'},
});
