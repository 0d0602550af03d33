const babelJest = require('babel-jest');

/**
 * babel-jest puts the whole project configuration into its cache key, so every project would
 * transform React Native again. The output depends only on the Babel options, which stay in the key.
 */
function createTransformer(babelOptions) {
  const transformer = babelJest.createTransformer(babelOptions);
  return {
    ...transformer,
    getCacheKey: (source, path, options) =>
      transformer.getCacheKey(source, path, { ...options, configString: '' }),
  };
}

module.exports = { createTransformer };
