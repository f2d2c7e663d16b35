module.exports = {
  presets: ['module:@react-native/babel-preset'],
  // zod uses `export * as`, which the React Native preset does not transform.
  plugins: ['@babel/plugin-transform-export-namespace-from', 'react-native-worklets/plugin'],
  overrides: [
    {
      exclude: (fileName) => fileName?.includes('node_modules'),
      plugins: [
        ['module-resolver', { alias: { '^@/(.+)': './src/\\1', '^@dev/(.+)': './dev/\\1' } }],
        [
          'transform-inline-environment-variables',
          { include: ['TENDRIL_API_URL', 'TENDRIL_SENTRY_DSN', 'TENDRIL_VIP_PRODUCT_ID'] },
        ],
      ],
    },
  ],
};
