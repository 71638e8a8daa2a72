module.exports = {
    presets: ['babel-preset-expo'],
    // Leaves out the parts of Paper that the app does not use.
    env: { production: { plugins: ['react-native-paper/babel'] } },
    // The router requires these lists of components, and Metro would run every one of them at launch.
    overrides: [
        {
            test: (file) => /react-native-(web.dist|screens.lib.module).index\.js$/.test(file ?? ''),
            plugins: [['@babel/plugin-transform-modules-commonjs', { lazy: () => true }]],
        },
    ],
};
