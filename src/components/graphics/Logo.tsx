import type {ReactElement} from 'react';
import {View} from 'react-native';
import Svg, {Text} from 'react-native-svg';
import {displayName} from '../../../app.json';
import {COLORS, HUES} from '../../styles/colors';
import {LOGO_FONT_FAMILY} from '../../styles/fonts';

const TEXT_LAYOUT = {x: 140, y: 49, fontSize: 48, fontFamily: LOGO_FONT_FAMILY, textAnchor: 'middle'} as const;

export function Logo({width}: {width: number}): ReactElement {
    return (
        <View accessible role="heading" aria-label={displayName}>
            <Svg width={width} height={width / 4} viewBox="0 0 280 70">
                <Text {...TEXT_LAYOUT} stroke={COLORS.surface} strokeWidth={11} strokeLinejoin="round">
                    {displayName}
                </Text>
                <Text {...TEXT_LAYOUT} fill={HUES.red.fill}>
                    {displayName}
                </Text>
            </Svg>
        </View>
    );
}
