module.exports = {
  presets: ['babel-preset-expo'],
  // Jest's CommonJS runtime has no `import()`.
  env: { test: { plugins: ['@babel/plugin-transform-dynamic-import'] } },
};
