import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Mascot} from '../../../components/Mascot';
import {EarnedStars} from '../../../components/result/EarnedStars';

type Props = {starCount: number; height: number};

export function ResultHero({starCount, height}: Props): ReactElement {
    return (
        <View style={[styles.hero, {height}]}>
            <EarnedStars starCount={starCount} size={height * 0.38} />
            <Mascot size={height * 0.62} />
        </View>
    );
}

const styles = StyleSheet.create({
    hero: {alignItems: 'center'},
});
