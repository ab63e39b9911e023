// A Jest transformer that uses Babel only where a file needs it, because SWC is many times faster.
const swcJest = require('@swc/jest');
const babelJest = require('babel-jest');

// Expo's Babel preset inlines EXPO_OS, and compiles the callbacks that Reanimated runs as worklets.
const BABEL_SOURCE_PATTERN = /process\.env\.EXPO_OS|from 'react-native-reanimated'/;

function createSwcTransformer(parser) {
  // As in Babel's preset, a class field that has only a type annotation is not initialized.
  const transform = { useDefineForClassFields: false, react: { runtime: 'automatic' } };
  return swcJest.createTransformer({ sourceMaps: true, jsc: { target: 'es2022', parser, transform } });
}

function createTransformer({ platform }) {
  const babel = babelJest.createTransformer({ caller: { name: 'metro', bundler: 'jest', platform } });
  const typeScript = createSwcTransformer({ syntax: 'typescript' });
  const flow = createSwcTransformer({ syntax: 'flow', jsx: true, enums: true, components: true });

  function selectTransformer(source, filePath) {
    if (BABEL_SOURCE_PATTERN.test(source)) return babel;
    return /\.tsx?$/.test(filePath) ? typeScript : flow;
  }

  return {
    getCacheKey: (...parameters) => selectTransformer(...parameters).getCacheKey(...parameters),
    process: (...parameters) => selectTransformer(...parameters).process(...parameters),
  };
}

module.exports = { createTransformer };
