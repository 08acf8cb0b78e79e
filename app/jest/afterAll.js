const { rmSync } = require('node:fs');

afterAll(() => {
  if (globalThis.phoneDisk) rmSync(globalThis.phoneDisk.root, { recursive: true, force: true });
});
