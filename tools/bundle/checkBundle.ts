import {readdirSync, statSync} from 'node:fs';
import path from 'node:path';
import {buildBundle} from './buildBundle';

const BYTES_PER_MEGABYTE = 1_000_000;
const MAX_BYTECODE_BYTES = 3_300_000;
const MAX_TOTAL_BYTES = 20_000_000;

// The native projects package these; Metro does not see them.
const FONT_DIRECTORIES = ['assets/fonts', 'node_modules/@react-native-vector-icons/fontawesome-free-solid/fonts'];

/** The size of a file, or of everything in a directory. */
function getByteCount(entryPath: string): number {
    const stats = statSync(entryPath);
    if (stats.isFile()) {
        return stats.size;
    }
    return readdirSync(entryPath).reduce((sum, name) => sum + getByteCount(path.join(entryPath, name)), 0);
}

function formatMegabytes(byteCount: number): string {
    return `${(byteCount / BYTES_PER_MEGABYTE).toFixed(2)} MB`;
}

function checkLimit(label: string, byteCount: number, maxByteCount: number): void {
    if (byteCount > maxByteCount) {
        console.error(`${label} is ${formatMegabytes(byteCount)}, above the limit of ${formatMegabytes(maxByteCount)}`);
        process.exitCode = 1;
    }
}

for (const platform of ['android', 'ios']) {
    const {bytecodePath, assetDirectory} = buildBundle(platform);
    const bytecodeBytes = getByteCount(bytecodePath);
    const assetBytes = getByteCount(assetDirectory);
    const fontBytes = FONT_DIRECTORIES.reduce((sum, directory) => sum + getByteCount(directory), 0);
    const totalBytes = bytecodeBytes + assetBytes + fontBytes;

    console.log(
        `${platform}: bytecode ${formatMegabytes(bytecodeBytes)}, images and sounds ${formatMegabytes(assetBytes)}, ` +
            `fonts ${formatMegabytes(fontBytes)}, total ${formatMegabytes(totalBytes)}`,
    );
    checkLimit(`${platform} bytecode`, bytecodeBytes, MAX_BYTECODE_BYTES);
    checkLimit(`${platform} total`, totalBytes, MAX_TOTAL_BYTES);
}
