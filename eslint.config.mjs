import js from '@eslint/js';
import { createTypeScriptImportResolver } from 'eslint-import-resolver-typescript';
import { importX } from 'eslint-plugin-import-x';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import tseslint from 'typescript-eslint';

/** Each layer may import only from the layers after it. */
const downwardsOnly = (root, layers) =>
    layers.slice(1).map((layer, index) => ({
        target: `${root}/${layer}`,
        from: layers.slice(0, index + 1).map((above) => `${root}/${above}`),
        message: `Imports point down: ${layers.join(' → ')}.`,
    }));

export default defineConfig(
    globalIgnores(['**/dist', '**/.expo', '.cache', 'data', 'test-results', 'packages/mobile/{android,ios}']),
    js.configs.recommended,
    tseslint.configs.recommended,
    {
        languageOptions: { globals: globals.node },
        plugins: { 'import-x': importX },
        settings: {
            'import-x/resolver-next': [createTypeScriptImportResolver()],
            'import-x/extensions': ['.ts', '.tsx'],
            'import-x/parsers': { '@typescript-eslint/parser': ['.ts', '.tsx'] },
            'import-x/ignore': ['node_modules'],
        },
        rules: {
            eqeqeq: 'error',
            '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
            '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true, argsIgnorePattern: '^_' }],
            'import-x/no-duplicates': 'error',
            'import-x/no-cycle': ['error', { ignoreExternal: true }],
            'import-x/no-restricted-paths': [
                'error',
                {
                    zones: [
                        ...downwardsOnly('packages/mobile', [
                            'app',
                            'src/components',
                            'src/hooks',
                            'src/state',
                            'src/services',
                            'src/db',
                        ]),
                        ...downwardsOnly('packages/api/src', ['cli', 'routes', 'controllers', 'services', 'db']),
                        { target: 'packages/shared', from: ['packages/api', 'packages/mobile'] },
                        { target: 'packages/api/src', from: 'packages/mobile' },
                        { target: ['packages/mobile/app', 'packages/mobile/src'], from: ['packages/api', 'packages/mobile/test'] },
                    ],
                },
            ],
        },
    },
    {
        files: ['packages/shared/src/**', 'packages/mobile/{app,src}/**'],
        rules: {
            'import-x/no-nodejs-modules': 'error',
            // Node has these and the phone's engine does not, so tests alone would not notice.
            'no-restricted-globals': ['error', 'Buffer', 'crypto', 'CompressionStream', 'DecompressionStream'],
            'no-restricted-properties': ['error', ...['fromBase64', 'toBase64', 'toSorted'].map((property) => ({ property }))],
        },
    },
    {
        files: ['packages/mobile/{app,src}/**'],
        plugins: { 'react-hooks': reactHooks },
        rules: { 'react-hooks/rules-of-hooks': 'error', 'react-hooks/exhaustive-deps': 'error' },
    },
    {
        files: ['packages/mobile/{app,src/components}/**'],
        rules: {
            'no-restricted-syntax': [
                'error',
                { selector: 'Literal[value=/^(#[0-9a-fA-F]{3,8}$|rgba?\\()/]', message: 'Colours come from the theme.' },
            ],
        },
    },
    { files: ['**/*.js'], rules: { '@typescript-eslint/no-require-imports': 'off' } }
);
