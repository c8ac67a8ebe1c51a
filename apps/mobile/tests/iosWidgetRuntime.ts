import { runInNewContext } from 'node:vm';

/** The widget extension bundles @expo/ui with these replacements; see expo-widgets' metro.config.js. */
const STUBS_BY_MODULE = {
  expo: 'expo-stub',
  'expo-modules-core': 'expo-modules-core-stub',
  react: 'react-stub',
  'react/jsx-runtime': 'jsx-runtime-stub',
  'react-native': 'react-native-stub',
};

function loadRuntimeGlobals(): object {
  const globals = {};
  jest.isolateModules(() => {
    for (const [name, stub] of Object.entries(STUBS_BY_MODULE))
      jest.doMock(name, () => jest.requireActual<object>(`expo-widgets/bundle/${stub}`));
    for (const name of [
      '@expo/ui/swift-ui',
      '@expo/ui/swift-ui/modifiers',
      'expo-widgets/bundle/jsx-runtime-stub',
    ])
      Object.assign(globals, jest.requireActual(name));
  });
  for (const name of Object.keys(STUBS_BY_MODULE)) jest.dontMock(name);
  return globals;
}

const RUNTIME_GLOBALS = loadRuntimeGlobals();

/** Evaluates a compiled layout as the widget extension does, and returns the native view tree as JSON. */
export function renderIosLayout(layout: unknown, ...parameters: object[]): string {
  const source = `(${layout as string})(...parameters)`;
  return JSON.stringify(runInNewContext(source, { ...RUNTIME_GLOBALS, parameters }));
}
