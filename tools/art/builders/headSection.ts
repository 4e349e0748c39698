import {blendColors} from '../geometry/color';
import {createOvalProfile} from '../geometry/lathe';
import {TAU, getFractionalPart, evaluateSmoothstep, createVector} from '../geometry/math';
import type {Mesh} from '../geometry/mesh';
import {warpPosition} from '../geometry/noise';
import {type Body, createLengthwiseHalf} from '../parts/body';
import type {Flesh} from '../parts/cutFace';
import type {Style, Styled} from '../style';

/** The cut face of a head: folded layers around a conical core. */
export interface HeadSection {
    palette: Record<'core' | 'flesh' | 'innerSkin' | 'outerSkin' | 'gap', number | Styled<number>>;
    layerCount: Styled<number>;
}

function createToySectionShader(style: Style, section: HeadSection): Flesh['shadeFace'] {
    const palette = style.resolveValues(section.palette);
    return ({position: {x, y}, u, v}) => {
        const fold =
            0.035 *
            Math.cos(9 * u * TAU + 5 * v) *
            evaluateSmoothstep(1.05, 0.55, v) *
            evaluateSmoothstep(-1.2, -0.1, y);
        const layerOffset = Math.abs(2 * getFractionalPart((v + fold) * section.layerCount.toy) - 1);
        return {
            color: blendColors(
                palette.innerSkin,
                [palette.outerSkin, evaluateSmoothstep(0.5, 1, v)],
                [palette.flesh, evaluateSmoothstep(0.4, 0.16, layerOffset) * evaluateSmoothstep(1.1, 0.7, v)],
                [palette.core, 0.94 * evaluateSmoothstep(1.06, 0.94, Math.hypot(x / 0.23, (y + 0.8) / 0.8))],
            ),
        };
    };
}

/** Each leaf leaves the core as a thick, straight rib, then thins and crumples as it arches over the heart. */
function createSectionShader(style: Style, section: HeadSection): Flesh['shadeFace'] {
    const {sampleNoise} = style;
    const palette = style.resolveValues(section.palette);
    return ({position, v}) => {
        const coreDistance = Math.hypot(position.x / 0.21, (position.y + 0.8) / 0.85);
        const ribWeight =
            evaluateSmoothstep(0.1, -0.6, position.y - 0.2 * v) * evaluateSmoothstep(3.6, 1, coreDistance);
        const crumpling = evaluateSmoothstep(1.03, 0.6, v) * evaluateSmoothstep(-0.8, 0.1, position.y);
        const foldedPoint = warpPosition(position, {frequency: 2.2, amplitude: 0.1 * crumpling});
        const {x, y} = warpPosition(foldedPoint, {frequency: 5.5, amplitude: 0.04 * crumpling});
        const ribSlope = 0.8 * evaluateSmoothstep(0.3, -0.6, y) * (1 - v ** 2);
        const radius =
            Math.hypot(x, y - 0.15 * (1 - v) - ribSlope * Math.abs(x)) +
            0.035 * sampleNoise(createVector(x, y, 4 * v), {frequency: 1});
        const phase = radius * section.layerCount.realistic;
        const layerOffset = Math.abs(2 * getFractionalPart(phase) - 1);
        const tone = sampleNoise(createVector(x, y, Math.floor(phase)), {frequency: 1.7});
        const opening = sampleNoise(createVector(x, y, Math.round(phase)), {frequency: 2.4}) - 0.5 * ribWeight;
        const core = evaluateSmoothstep(1.2, 0.9, coreDistance + 0.2 * (layerOffset ** 2 - 0.5));
        const gapWidth = 0.12 + 0.5 * evaluateSmoothstep(0.1, 0.9, opening);
        const gap =
            evaluateSmoothstep(0.85 - gapWidth, 1, layerOffset) * evaluateSmoothstep(-0.8, 0.5, opening) * (1 - core);
        const fleshWidth = 0.3 + 0.35 * tone + 0.35 * ribWeight;
        const grain = sampleNoise(position, {frequency: 22, octaves: 2});
        return {
            color: blendColors(
                palette.innerSkin,
                [palette.outerSkin, evaluateSmoothstep(0.45, 1, v + 0.1 * tone)],
                [
                    palette.flesh,
                    evaluateSmoothstep(fleshWidth + 0.25, fleshWidth - 0.2, layerOffset) *
                        evaluateSmoothstep(1.05, 0.6, v - 0.3 * ribWeight),
                ],
                [palette.gap, 0.7 * gap ** 2],
                [palette.core, core * (0.9 + 0.1 * grain)],
            ),
            roughness: 0.3,
            height: (0.018 * tone - 0.008 * layerOffset ** 3) * (1 - core) - 0.09 * gap + 0.002 * grain,
        };
    };
}

/** Returns half a head of radius 1. Its face looks along +Z, with the core toward -Y. */
export function createHeadHalf(style: Style, section: HeadSection): Mesh[] {
    const {outerSkin} = style.resolveValues(section.palette);
    const body: Body = {
        profile: createOvalProfile({radius: 1, halfHeight: 1}),
        resolution: [720, 100],
        asymmetry: 0.05 * style.realism,
        material: 'satin',
        shadeSkin: ({position}) => ({
            color: outerSkin,
            height: 0.012 * style.sampleNoise(position, {frequency: 3, octaves: 3}),
        }),
    };
    const shadeFace = style.isToy ? createToySectionShader(style, section) : createSectionShader(style, section);
    return createLengthwiseHalf(style, body, {material: 'satin', shadeFace});
}
