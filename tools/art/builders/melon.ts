import {MathUtils, type Vector3} from 'three';
import {blendColors} from '../geometry/color';
import {createRadialDirection, createVector, evaluateGaussian, evaluateSmoothstep, mixValues} from '../geometry/math';
import {type Mesh, mergeMeshes} from '../geometry/mesh';
import {getStreakPosition, sampleCells} from '../geometry/noise';
import {createSiteSampler} from '../geometry/sites';
import {type Transform, transformMesh} from '../geometry/transform';
import type {Flesh} from '../parts/cutFace';
import {getRindCoverage} from '../parts/rind';
import {type SeedOptions, createSeed} from '../parts/seed';
import type {Style, Styled} from '../style';

/** Seeds on an arc around the center of the face, each pointing at that center. */
interface SeedRow {
    radius: number;
    count: number;
}

export interface MelonSeeds extends SeedOptions {
    rows: readonly SeedRow[];
    /** Degrees that each row covers, centered on +X. */
    arc: number;
    /** Largest random displacement of a seed. */
    jitter: number;
}

/** The layers of a cut melon, from the skin inward. The melon should have a radius of about 1. */
export interface MelonSection {
    palette: Record<'skin' | 'outerRind' | 'innerRind' | 'flesh' | 'lightFlesh' | 'core', number | Styled<number>>;
    rindThickness: number | Styled<number>;
    /** Width of the transition from rind to flesh. */
    rindBlur: number | Styled<number>;
    /** Scales the granular relief of the flesh; 1 suits a watermelon. */
    coarseness: number;
    cavity?: {radius: number; depth: number};
    seeds?: Styled<MelonSeeds>;
    /** Scales the wet patches, fibers and seed pockets of the realistic flesh, from 0 to 1. */
    juiciness?: number;
}

interface SeedSite extends Omit<Transform, 'position'> {
    position: Vector3;
}

const SKIN_THICKNESS = {realistic: 0.014, toy: 0.075};
const SEED_POCKET = {radius: 0.05, depth: 0.022};

/** Returns the z of the vertex of `face` that is nearest to (`x`, `y`) in the XY plane. */
function findFaceHeight({positions}: Mesh, x: number, y: number): number {
    let minSquaredDistance = Infinity;
    let height = 0;
    for (let offset = 0; offset < positions.length; offset += 3) {
        const squaredDistance = (positions[offset] - x) ** 2 + (positions[offset + 1] - y) ** 2;
        if (squaredDistance < minSquaredDistance) {
            minSquaredDistance = squaredDistance;
            height = positions[offset + 2];
        }
    }
    return height;
}

function getSeedSites(style: Style, seeds: MelonSeeds): SeedSite[] {
    const getJitter = style.createJitter(4);
    const createRow = ({radius, count}: SeedRow): SeedSite[] =>
        Array.from({length: count}, (_, index) => {
            const degrees = ((index + 0.5) / count - 0.5) * seeds.arc;
            const angle = MathUtils.degToRad(degrees);
            const site = createRadialDirection(angle).multiplyScalar(radius);
            site.addScaledVector(createVector(getJitter(), getJitter()), seeds.jitter);
            return {
                scale: 1 + 0.2 * getJitter(),
                rotation: [12 * getJitter(), 28 * getJitter(), degrees + 90 + 18 * getJitter()],
                position: site,
            };
        });
    return seeds.rows.flatMap(createRow);
}

function createSeeds(style: Style, face: Mesh, seeds: MelonSeeds): Mesh {
    const template = createSeed(seeds);
    const meshes = getSeedSites(style, seeds).map(({position: {x, y}, ...transform}) =>
        transformMesh(template, {...transform, position: [x, y, findFaceHeight(face, x, y) + seeds.radii[2] / 3]}),
    );
    return mergeMeshes(meshes);
}

export function createMelonFlesh(style: Style, section: MelonSection): Flesh {
    const {realism, sampleNoise} = style;
    const palette = style.resolveValues(section.palette);
    const {rindThickness, rindBlur} = style.resolveValues(section);
    const {cavity = {radius: 0, depth: 0}, seeds} = section;
    const skinThickness = style.selectValue(SKIN_THICKNESS);
    const coarseness = realism * section.coarseness;
    const juiciness = realism * (section.juiciness ?? 0);
    const seedSites = seeds ? getSeedSites(style, style.selectValue(seeds)) : [];
    const sampleSeeds = createSiteSampler(seedSites, {range: 4 * SEED_POCKET.radius});
    return {
        createDetails: face => (seeds ? [createSeeds(style, face, style.selectValue(seeds))] : []),
        shadeFace: ({position, u, v, depth}) => {
            const patch = sampleNoise(position, {frequency: 3.5, octaves: 5});
            const fiber = sampleNoise(getStreakPosition(u, v, {axialScale: 0.9}), {frequency: 5, octaves: 4});
            const granule = coarseness * (sampleCells(position, {frequency: 60}).id - 0.5);
            const flesh = evaluateSmoothstep(-rindBlur, rindBlur, depth - rindThickness + 0.012 * (patch + fiber));
            const pocket =
                juiciness * evaluateGaussian(sampleSeeds(position).distance + 0.016 * fiber, SEED_POCKET.radius);
            const wetness =
                juiciness *
                evaluateSmoothstep(-0.5, 0.7, sampleNoise(position, {frequency: 2.1, octaves: 4}) - 0.5 * fiber);
            const cavityInset = cavity.radius - v + 0.015 * fiber;
            const hollow = cavity.radius > 0 ? evaluateSmoothstep(-0.02, 0.16, cavityInset) : 0;
            return {
                color: blendColors(
                    palette.flesh,
                    [
                        palette.lightFlesh,
                        0.45 * evaluateSmoothstep(0.5, 0.9, v) + 0.22 * patch + 0.14 * fiber + 0.4 * granule,
                    ],
                    [
                        palette.core,
                        0.4 * evaluateSmoothstep(0.65, 0.25, v) - 0.2 * patch + hollow + 0.35 * wetness + 0.7 * pocket,
                    ],
                    [palette.innerRind, 1 - flesh],
                    [palette.outerRind, evaluateSmoothstep(0.75 * rindThickness, skinThickness, depth)],
                    [palette.skin, getRindCoverage(depth, skinThickness)],
                ),
                roughness: mixValues(0.4, 0.27 - 0.17 * wetness, flesh),
                height:
                    flesh * (0.0028 * granule + 0.005 * coarseness * patch - 0.004 * wetness) -
                    cavity.depth * hollow -
                    SEED_POCKET.depth * pocket,
            };
        },
    };
}
