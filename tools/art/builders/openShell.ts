import type {Vector3} from 'three';
import {blendColors} from '../geometry/color';
import {createGrid} from '../geometry/grid';
import {TAU, type Tuple3, createRadialDirection, createVector} from '../geometry/math';
import {type Mesh, type Shader, shadeMesh} from '../geometry/mesh';
import type {Style, Styled} from '../style';
import {type NutSkin, createNutShader} from './nut';

/** A hollow ellipsoid that is open toward +Z. */
export interface OpenShell {
    radii: Tuple3;
    thickness: Styled<number>;
    skin: NutSkin;
    rimColor: number;
    liningColor: number;
    /** Returns the latitude of the rim at `u`, from 0 (the bottom pole) to 1 (the top pole). */
    getRimLevel: (u: number) => number;
}

const TOY_CRACK_WAVE_COUNT = 8;

function createInteriorShader(style: Style, shell: OpenShell, color: number): Shader {
    const {dark} = style.resolveValues(shell.skin.palette);
    return ({position}) => {
        const grain = style.sampleNoise(position, {frequency: 9, octaves: 4});
        return {color: blendColors(color, [dark, 0.1 + 0.35 * grain]), roughness: 0.75};
    };
}

/** Returns the outer surface, the rim and the lining. */
export function createOpenShell(style: Style, shell: OpenShell): Mesh[] {
    const thickness = style.selectValue(shell.thickness);
    const rimBulge = thickness * style.selectValue({realistic: 0.06, toy: 0.25});
    const getPoint = (u: number, v: number, inset: number): Vector3 => {
        const latitude = v * shell.getRimLevel(u) * Math.PI;
        const direction = createRadialDirection(u * TAU).multiplyScalar(Math.sin(latitude));
        return direction.setZ(-Math.cos(latitude)).multiply(createVector(...shell.radii).subScalar(inset));
    };
    const outside = createGrid({resolution: [280, 100], isPeriodic: true}, (u, v) => getPoint(u, v, 0));
    const rim = createGrid({resolution: [280, 16], isPeriodic: true}, (u, v) =>
        getPoint(u, 1 + rimBulge * Math.sqrt(Math.sin(v * Math.PI)), v * thickness),
    );
    const lining = createGrid({resolution: [280, 32], isPeriodic: true}, (u, v) => getPoint(u, 1 - v, thickness));
    const shadeSkin = createNutShader(style, shell.skin);
    return [
        shadeMesh(outside, shell.skin.material, vertex => {
            const {height = 0, ...surface} = shadeSkin({...vertex, v: vertex.v * shell.getRimLevel(vertex.u)});
            // Displacement fades to 0 at v = 1, so that the surface stays joined to the rim.
            return {...surface, height: height * (1 - vertex.v ** 8)};
        }),
        shadeMesh(rim, 'matte', createInteriorShader(style, shell, shell.rimColor)),
        shadeMesh(lining, 'matte', createInteriorShader(style, shell, shell.liningColor)),
    ];
}

/** Returns a `getRimLevel` for a broken edge: jagged in the realistic style, a regular wave on a toy. */
export function createCrackedRim(style: Style, crack: {level: number; amplitude: number}): OpenShell['getRimLevel'] {
    return u => {
        const fracture = style.sampleNoise(createRadialDirection(u * TAU), {
            frequency: 0.8,
            octaves: 4,
        });
        return (
            crack.level + crack.amplitude * (style.isToy ? 0.5 * Math.sin(TOY_CRACK_WAVE_COUNT * u * TAU) : fracture)
        );
    };
}
