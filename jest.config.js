const nodeProject = (displayName, root, testMatch) => ({
    displayName,
    testEnvironment: 'node',
    roots: [`<rootDir>/${root}`],
    testMatch,
    extensionsToTreatAsEsm: ['.ts'],
    transform: { '\\.ts$': ['@swc/jest', { jsc: { target: 'es2022' } }] },
});

module.exports = {
    testTimeout: 60_000,
    projects: [
        nodeProject('shared', 'packages/shared', ['**/*.test.ts']),
        nodeProject('api', 'packages/api', ['**/*.test.ts']),
        nodeProject('scripts', 'scripts', ['**/*.test.ts']),
        nodeProject('phone', 'packages/mobile', ['**/*.test.ts', '!**/*.native.test.ts']),
        {
            displayName: 'phone-native',
            rootDir: 'packages/mobile',
            preset: 'jest-expo',
            testMatch: ['**/*.native.test.ts?(x)'],
            // Firebase ships ES modules, which Jest cannot require, and the sources they were built from.
            moduleNameMapper: {
                '^@react-native-firebase/(app|crashlytics)(?:/dist/module(/.*))?$':
                    '<rootDir>/../../node_modules/@react-native-firebase/$1/lib$2',
            },
            transformIgnorePatterns: [
                '/node_modules/(?!(.*react-native.*|expo.*|@expo.*|react-redux|@reduxjs|immer|paths-js|standard-navigation)/)',
            ],
        },
    ],
};
