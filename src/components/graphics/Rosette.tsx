import type {ReactElement} from 'react';
import Svg, {Circle, G, Path} from 'react-native-svg';
import {COLORS, type Hue, HUES} from '../../styles/colors';

const SCALLOP_COUNT = 14;
const SCALLOP_POINTS = Array.from({length: SCALLOP_COUNT + 1}, (_, pointIndex) => {
    const angle = (2 * Math.PI * pointIndex) / SCALLOP_COUNT;
    return `${(33 * Math.cos(angle)).toFixed(2)} ${(33 * Math.sin(angle)).toFixed(2)}`;
});
const ROSETTE = `M${SCALLOP_POINTS.join('A8.5 8.5 0 0 1 ')}Z`;
const RIBBONS = 'M-21 18L-33 50L-20 48L-12 58L0 26ZM21 18L33 50L20 48L12 58L0 26Z';
const CUP = 'M-9 -13H9V-4A9 9 0 0 1 1.5 5V10H7V14H-7V10H-1.5V5A9 9 0 0 1 -9 -4Z';
const CUP_HANDLES = 'M-9 -10H-15Q-15 -1 -8 0M9 -10H15Q15 -1 8 0';
const ROUNDED_CORNERS = {strokeWidth: 2.5, strokeLinejoin: 'round', strokeLinecap: 'round'} as const;
const UNEARNED_ROSETTE = {fill: COLORS.surface, edge: COLORS.border};
const UNEARNED_ENAMEL = {fill: COLORS.emptySlot, edge: COLORS.border};

/** A gold rosette around a cup on `hue`. A null `hue` draws it pale, as not yet earned. */
export function Rosette({hue, size}: {hue: Hue | null; size: number}): ReactElement {
    const rosette = hue ? HUES.yellow : UNEARNED_ROSETTE;
    const enamel = hue ? HUES[hue] : UNEARNED_ENAMEL;
    const cupColor = hue ? COLORS.surface : COLORS.disabledIcon;

    return (
        <Svg width={size} height={size} viewBox="-50 -39 100 100">
            <Path d={RIBBONS} fill={enamel.edge} stroke={enamel.edge} {...ROUNDED_CORNERS} />
            <Path d={ROSETTE} fill={rosette.edge} transform="translate(0 3.5)" />
            <Path d={ROSETTE} fill={rosette.fill} />
            <Circle r={28.5} fill={COLORS.surface} opacity={0.55} />
            <Circle r={25} fill={enamel.edge} />
            <Circle cy={1.2} r={23.8} fill={enamel.fill} />
            <G stroke={cupColor} {...ROUNDED_CORNERS} transform="translate(0 1.5) scale(0.92)">
                <Path d={CUP} fill={cupColor} />
                <Path d={CUP_HANDLES} fill="none" />
            </G>
        </Svg>
    );
}
