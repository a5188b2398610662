const {defineConfig} = require('@playwright/test');
const {getChromiumLaunchOptions} = require('./dev/chromium');

const port = process.env.BROWSER_TEST_PORT ?? '8181';
const baseURL = `http://127.0.0.1:${port}`;

// Without the reload client, a source edit cannot reload a page under test.
const DEV_SERVER_FLAGS =
  '--no-hot --no-live-reload --no-client --no-web-socket-server --no-compress';

module.exports = defineConfig({
  testDir: 'test/browser',
  fullyParallel: true,
  workers: 2,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  // The timeouts only end a stalled test. No test measures speed.
  timeout: 180_000,
  expect: {timeout: 30_000},
  use: {
    baseURL,
    launchOptions: getChromiumLaunchOptions(),
    viewport: {width: 390, height: 844},
    hasTouch: true,
    permissions: ['clipboard-read', 'clipboard-write'],
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
  },
  webServer: {
    command: `npm run dev -- ${DEV_SERVER_FLAGS}`,
    env: {PORT: port},
    url: baseURL,
    timeout: 300_000,
  },
});
