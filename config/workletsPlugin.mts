import { transformAsync } from '@babel/core';
import type { Plugin } from 'vite';

/**
 * Runs the worklets Babel plugin over app source. Without its closure metadata,
 * Reanimated does not react to shared values on the web and reports no error.
 */
export function createWorkletsPlugin(): Plugin {
  return {
    name: 'worklets',
    enforce: 'pre',
    transform: {
      filter: {
        id: { include: /\.tsx?$/, exclude: /node_modules/ },
        code: /react-native-(reanimated|gesture-handler|worklets|keyboard-controller)|'worklet'/,
      },
      async handler(code, filename) {
        const result = await transformAsync(code, {
          filename,
          babelrc: false,
          configFile: false,
          sourceMaps: true,
          parserOpts: {
            plugins: filename.endsWith('.tsx')
              ? ['typescript', 'jsx']
              : ['typescript'],
          },
          plugins: [
            ['react-native-worklets/plugin', { omitNativeOnlyData: true }],
          ],
        });
        return result?.code ? { code: result.code, map: result.map } : null;
      },
    },
  };
}
