import mainConfig from '../../playwright.config';

/** Returns the base of a configuration in a subdirectory that serves dist/web. */
export function createProductionConfig() {
  const { projects, webServer, use, ...config } = mainConfig;
  const { baseURL } = projects.find(({ name }) => name === 'production').use;
  return {
    ...config,
    outputDir: '../../test-results',
    use: { ...use, baseURL },
    webServer: {
      ...webServer.find(({ url }) => url === baseURL),
      cwd: '../..',
    },
  };
}
