const fs = require('node:fs');
const { tmpdir } = require('node:os');
const { join } = require('node:path');

/**
 * What outlives the app's process: its folder, keychain and preferences. It hangs on the test
 * file's globals, so that `jest.resetModules()` can stand for a restart.
 */
globalThis.phoneDisk ??= {
  root: fs.mkdtempSync(join(tmpdir(), 'field-service-phone-')),
  appFolder: 'install-1',
  keychain: new Map(),
  preferences: new Map(),
  connections: new Set(),

  folder(name) {
    const path = join(this.root, this.appFolder, name);
    fs.mkdirSync(path, { recursive: true });
    return path;
  },
};

module.exports = globalThis.phoneDisk;
