import {readdirSync} from 'node:fs';
import {basename, join} from 'node:path';
import type {Mesh} from '../geometry/mesh';
import type {Style} from '../style';

/** The default export of foods/<categoryId>/<foodId>.ts. */
type FoodBuilder = (style: Style) => Mesh[];

const FOODS_DIRECTORY = join(__dirname, '../foods');

function listFoodFiles(): string[] {
    return readdirSync(FOODS_DIRECTORY, {recursive: true, encoding: 'utf8'}).filter(file => file.endsWith('.ts'));
}

export function listFoodIds(): string[] {
    return listFoodFiles().map(file => basename(file, '.ts'));
}

export function loadFoodBuilder(foodId: string): FoodBuilder {
    const foodFile = listFoodFiles().find(file => basename(file, '.ts') === foodId);
    if (!foodFile) {
        throw new Error(`Unknown foodId: ${foodId}. Expected tools/art/foods/<categoryId>/${foodId}.ts.`);
    }
    return require(join(FOODS_DIRECTORY, foodFile)).default;
}
