import {mkdirSync, writeFileSync} from 'node:fs';
import path from 'node:path';

export function writeImage(outputPath: string, image: Buffer): void {
    mkdirSync(path.dirname(outputPath), {recursive: true});
    writeFileSync(outputPath, image);
}
