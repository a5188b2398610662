const which = require('which');

const COMMAND_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

// The app is offline, so the browser needs none of its own network services.
const LAUNCH_ARGUMENTS = [
  '--disable-background-networking',
  '--disable-component-update',
  '--disable-gpu',
  '--disable-quic',
  '--disable-sync',
  '--no-first-run',
];

const findExecutable = command => which.sync(command, {nothrow: true});

const findChromium = () => {
  const configuredPath = process.env.CHROMIUM_PATH;
  if (configuredPath) {
    const executablePath = findExecutable(configuredPath);
    if (!executablePath) {
      throw new Error(
        `CHROMIUM_PATH is "${configuredPath}", which is not an executable file.`,
      );
    }
    return executablePath;
  }

  const executablePath = COMMAND_NAMES.map(findExecutable).find(Boolean);
  if (!executablePath) {
    throw new Error(
      `None of ${COMMAND_NAMES.join(', ')} is on PATH. ` +
        'Install Chromium or set CHROMIUM_PATH to its executable.',
    );
  }
  return executablePath;
};

/**
 * Returns Playwright launch options for the Chromium at CHROMIUM_PATH, or for
 * the one on PATH if that variable is unset. Throws if there is none.
 */
const getChromiumLaunchOptions = () => ({
  executablePath: findChromium(),
  args: LAUNCH_ARGUMENTS,
});

module.exports = {getChromiumLaunchOptions};
