// React Native and Chromium have idle callbacks; Node does not.
global.requestIdleCallback = callback => setTimeout(callback, 0);
global.cancelIdleCallback = handle => clearTimeout(handle);
