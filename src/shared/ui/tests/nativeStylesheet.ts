import { execFileSync } from 'node:child_process';

import { cssToReactNativeRuntime } from 'react-native-css-interop/dist/css-to-rn';

/** Compiles `global.css` for `platform`, with the two steps and the options of `metro.config.js`. */
export function compileStylesheet(platform: 'ios' | 'android') {
  const css = execFileSync(
    process.execPath,
    [require.resolve('tailwindcss/lib/cli.js'), '--input', 'global.css'],
    {
      env: { ...process.env, NATIVEWIND_OS: platform, BROWSERSLIST: 'last 1 version' },
      stdio: 'pipe',
    },
  );
  return cssToReactNativeRuntime(css, { inlineRem: 16, ignorePropertyWarningRegex: ['^--tw-'] });
}
