import {defineConfig} from 'vite';

// The .web extensions select the libraries' own web builds; src/ has no such file.
const extensions = ['.web.tsx', '.web.ts', '.web.js', '.tsx', '.ts', '.mjs', '.js', '.json'];

export default defineConfig(({mode}) => ({
    root: import.meta.dirname,
    define: {__DEV__: JSON.stringify(mode !== 'production'), global: 'globalThis'},
    resolve: {alias: [{find: /^react-native$/, replacement: 'react-native-web'}], extensions},
    optimizeDeps: {rolldownOptions: {resolve: {extensions}}},
    build: {outDir: '../build/preview', emptyOutDir: true, reportCompressedSize: false, assetsInlineLimit: 0},
}));
