import {execFileSync} from 'node:child_process';
import {mkdirSync, rmSync} from 'node:fs';
import {availableParallelism} from 'node:os';
import path from 'node:path';

type BundlePaths = {bytecodePath: string; assetDirectory: string};

const HERMESC_DIRECTORIES: Partial<Record<NodeJS.Platform, string>> = {darwin: 'osx-bin', win32: 'win64-bin'};
const HERMESC_PATH = path.join(
    'node_modules/hermes-compiler/hermesc',
    HERMESC_DIRECTORIES[process.platform] ?? 'linux64-bin',
    'hermesc',
);

/** Bundles and compiles index.js as the native release build does. Paths are relative to the project directory. */
export function buildBundle(platform: string): BundlePaths {
    const outputDirectory = path.join('build/bundle', platform);
    const scriptPath = path.join(outputDirectory, 'main.js');
    const bytecodePath = path.join(outputDirectory, 'main.hbc');
    const assetDirectory = path.join(outputDirectory, 'assets');

    rmSync(outputDirectory, {recursive: true, force: true});
    mkdirSync(assetDirectory, {recursive: true});

    const bundleArguments = [
        `--platform=${platform}`,
        '--dev=false',
        '--minify=false',
        `--max-workers=${availableParallelism()}`,
        '--entry-file=index.js',
        `--bundle-output=${scriptPath}`,
        `--assets-dest=${assetDirectory}`,
    ];
    execFileSync(process.execPath, ['node_modules/react-native/cli.js', 'bundle', ...bundleArguments]);
    // -output-source-map moves the debug information out of the bytecode.
    execFileSync(HERMESC_PATH, ['-w', '-O', '-emit-binary', '-output-source-map', '-out', bytecodePath, scriptPath]);

    return {bytecodePath, assetDirectory};
}
