import {writeFile} from 'node:fs/promises';
import {format, resolveConfig} from 'prettier';

export async function writeFormattedFile(filepath: string, source: string): Promise<void> {
    await writeFile(filepath, await format(source, {...(await resolveConfig(filepath)), filepath}));
}
