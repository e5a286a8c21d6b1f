import { createContext, runInContext } from 'node:vm';

import { buildSync } from 'esbuild';

/** What expo-widgets substitutes when it builds the extension's script. Other externals are empty. */
const STUB_NAMES = {
  expo: 'expo-stub',
  'expo-modules-core': 'expo-modules-core-stub',
  react: 'react-stub',
  'react/jsx-runtime': 'jsx-runtime-stub',
  'react-native': 'react-native-stub',
};

function loadRuntimeModule(context, fileName) {
  const [{ text }] = buildSync({
    entryPoints: [require.resolve(`expo-widgets/bundle/${fileName}.ts`)],
    external: ['expo', 'expo-modules-core', 'react', 'react-native*'],
    define: { __DEV__: 'false' },
    bundle: true,
    format: 'cjs',
    jsx: 'automatic',
    write: false,
  }).outputFiles;
  const module = { exports: {} };
  const requireStub = (name) =>
    STUB_NAMES[name] ? loadRuntimeModule(context, STUB_NAMES[name]) : {};
  runInContext(`(module, require) => {${text}}`, context)(module, requireStub);
  return module.exports;
}

/**
 * Loads the widget extension's script into an empty JavaScript context. The returned function
 * evaluates a layout string there, as `WidgetsJSRuntime.swift` does, and returns the view tree.
 */
export function createIosWidgetRuntime() {
  const context = createContext();
  loadRuntimeModule(context, 'index');
  return function evaluateLayout(layout, props, environment) {
    context.__expoWidgetLayout = runInContext(`(${layout})`, context);
    return context.__expoWidgetRender(props, environment);
  };
}
