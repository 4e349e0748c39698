import type {Vector3} from 'three';
import {blendColors} from '../geometry/color';
import {type LatheOptions, createLathe} from '../geometry/lathe';
import {evaluateGaussian, evaluateSmoothstep, createVector} from '../geometry/math';
import type {Shader} from '../geometry/mesh';
import {type SpotOptions, getStreakPosition, sampleNoise, sampleSpots} from '../geometry/noise';
import {scatterEvenly} from '../geometry/scatter';
import {createSiteSampler} from '../geometry/sites';
import type {Body} from '../parts/body';
import type {Flesh} from '../parts/cutFace';
import {getReliefWeight} from '../parts/faceArea';
import {getRindCoverage} from '../parts/rind';
import type {Style} from '../style';

interface TuberOptions extends Pick<LatheOptions, 'profile' | 'resolution'> {
    color: number;
    /** The patches, the corky flakes and the specks of the realistic skin. */
    palette: {light: number; dark: number; cork: number; speck: number};
    /** Amplitude of the lumps, as a fraction of the radius. */
    lumpiness: number;
    eyes: {count: number; radius: number; color: number};
    /** Height of the fine transverse wrinkles. */
    wrinkleHeight?: number;
    /** Selects the pattern of lumps. */
    seed?: number;
}

interface TuberFleshOptions {
    color: number;
    skinColor: number;
    /** Color of the cloudy patches and of the vascular ring. */
    ringColor: number;
    speckColor: number;
    specks: SpotOptions;
}

interface EyeSample {
    pit: number;
    bud: number;
    /** The curved leaf scar beside the bud. */
    scar: number;
}

const FACE_AREA = {radii: [0.62, 0.46], centerZ: 0.35} as const;
const WRINKLE_SCALE = createVector(0.16, 0.16, 1);

function createShape({profile, resolution = [440, 420], lumpiness, seed = 0}: TuberOptions): LatheOptions {
    const getSectionScale = (u: number, v: number): number =>
        1 + lumpiness * sampleNoise(getStreakPosition(u, v + seed, {axialScale: 4.5}), {frequency: 0.55});
    return {profile, resolution, getSectionScale};
}

function createEyeSampler(style: Style, shape: LatheOptions, {eyes}: TuberOptions): (position: Vector3) => EyeSample {
    const candidates = scatterEvenly(createLathe({...shape, resolution: [32, 32]}, {vRange: [0.1, 0.9]}), eyes);
    const sites = candidates.filter(site => getReliefWeight(style, site.position, FACE_AREA) === 1);
    const budRatio = style.selectValue({realistic: 0.4, toy: 0.62});
    const sampleSites = createSiteSampler(sites, {range: eyes.radius * 3});
    return position => {
        const {index, distance} = sampleSites(position);
        if (index < 0) {
            return {pit: 0, bud: 0, scar: 0};
        }
        const ratio = distance / eyes.radius;
        const axialRatio = (position.z - sites[index].position.z) / eyes.radius;
        return {
            pit: evaluateGaussian(ratio, 1.1),
            bud: evaluateSmoothstep(budRatio, budRatio - 0.2, ratio),
            scar: evaluateGaussian(axialRatio + 0.5 - 0.4 * ratio ** 2, 0.13) * evaluateSmoothstep(1.5, 0.6, ratio),
        };
    };
}

function createSkinShader(style: Style, shape: LatheOptions, options: TuberOptions): Shader {
    const {color, palette, eyes, wrinkleHeight = 0} = options;
    const sampleEyes = createEyeSampler(style, shape, options);
    return ({position}) => {
        const patch = style.sampleNoise(position, {frequency: 1.3, octaves: 4});
        const grain = style.sampleNoise(position, {frequency: 27, octaves: 2});
        const cork = evaluateSmoothstep(
            0.15,
            0.8,
            0.6 * style.sampleNoise(position, {frequency: 3.7, octaves: 3}) + 0.6 * grain,
        );
        const speck =
            style.sampleSpots(position, {frequency: 11, radius: 0.22}) +
            style.sampleSpots(position.clone().addScalar(0.015 * grain), {frequency: 3.3, radius: 0.15, density: 0.6});
        const wrinkle = style.sampleNoise(position.clone().multiply(WRINKLE_SCALE), {frequency: 11, octaves: 3});
        const {pit, bud, scar} = sampleEyes(position.clone().addScalar(0.008 * grain));
        return {
            color: blendColors(
                color,
                [palette.light, 0.6 * patch - 0.15 * grain],
                [palette.dark, -0.55 * patch + 0.55 * pit],
                [palette.cork, 0.55 * cork],
                [palette.speck, 0.7 * speck],
                [eyes.color, bud * (0.9 + grain) + 0.55 * style.realism * scar],
            ),
            roughness: 0.55 + 0.25 * cork,
            height:
                0.007 * patch +
                0.0014 * cork +
                wrinkleHeight * wrinkle +
                eyes.radius * (0.12 * bud + 0.06 * scar - 0.36 * pit),
        };
    };
}

/** Returns a lumpy underground stem or root with a dry skin and sunken eyes. */
export function createTuberBody(style: Style, options: TuberOptions): Body {
    const shape = createShape(options);
    return {...shape, material: 'matte', shadeSkin: createSkinShader(style, shape, options)};
}

/** Returns starchy flesh. Its specks show in both styles. */
export function createTuberFlesh(style: Style, options: TuberFleshOptions): Flesh {
    const {color, skinColor, ringColor, speckColor, specks} = options;
    const skinThickness = style.selectValue({realistic: 0.012, toy: 0.075});
    return {
        shadeFace: ({position, depth}) => {
            const patch = style.sampleNoise(position, {frequency: 4, octaves: 4});
            const grain = style.sampleNoise(position, {frequency: 24, octaves: 2});
            const ring = style.realism * evaluateGaussian(depth - 0.1 + 0.015 * patch, 0.016);
            const speck =
                sampleSpots(position.clone().addScalar(0.018 * grain), specks) * evaluateSmoothstep(0.08, 0.16, depth);
            return {
                color: blendColors(
                    color,
                    [ringColor, 0.5 * patch + 0.2 * grain + 0.6 * ring],
                    [speckColor, 0.9 * speck],
                    [skinColor, getRindCoverage(depth + 0.006 * grain, skinThickness)],
                ),
                roughness: 0.45,
                height: 0.002 * patch + 0.0006 * grain,
            };
        },
    };
}
