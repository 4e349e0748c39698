import {execSync} from 'node:child_process';
import {defineConfig} from '@playwright/test';

const port = Number(process.env.PREVIEW_PORT ?? 4173);
const executablePath = process.env.CHROMIUM_PATH ?? execSync('command -v chromium', {encoding: 'utf8'}).trim();
const viteOptions = '--config dev/vite.config.mts --logLevel error';

export default defineConfig({
    outputDir: 'build/playwright',
    reporter: 'list',
    fullyParallel: true,
    // The tests mostly wait for the game's own delays.
    workers: 4,
    timeout: 120_000,
    expect: {timeout: 15_000},
    use: {
        baseURL: `http://localhost:${port}`,
        viewport: {width: 390, height: 844},
        locale: 'en-US',
        hasTouch: true,
        actionTimeout: 20_000,
        launchOptions: {executablePath, args: ['--disable-gpu']},
    },
    projects: [
        {name: 'e2e', testDir: 'test/e2e'},
        {name: 'benchmarks', testDir: 'test/benchmarks', workers: 1, timeout: 600_000},
        {name: 'screenshots', testDir: 'test/screenshots'},
    ],
    webServer: {command: `npx vite build ${viteOptions} && npx vite preview ${viteOptions} --port ${port}`, port},
});
