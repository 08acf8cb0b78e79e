// expo-file-system over a real folder. It refuses what the phone's module refuses.
const fs = require('node:fs');
const { basename, join } = require('node:path');
const { fileURLToPath, pathToFileURL } = require('node:url');
const disk = require('./disk');

class Entry {
  constructor(first, ...names) {
    this.path = join(first.path ?? fileURLToPath(first), ...names);
  }
  get uri() {
    return pathToFileURL(this.path).href;
  }
  get name() {
    return basename(this.path);
  }
  get exists() {
    return fs.existsSync(this.path);
  }
  delete() {
    fs.rmSync(this.path, { recursive: true });
  }
}

class File extends Entry {
  write(content, { encoding } = {}) {
    fs.writeFileSync(this.path, content, encoding);
  }
  async base64() {
    return fs.readFileSync(this.path, 'base64');
  }
  create() {
    fs.writeFileSync(this.path, '', { flag: 'wx' });
  }
  open() {
    const handle = fs.openSync(this.path, 'r+');
    return {
      writeBytes: (bytes) => fs.writeSync(handle, bytes),
      close: () => fs.closeSync(handle),
    };
  }
  async bytes() {
    return new Uint8Array(fs.readFileSync(this.path));
  }
  async move(target, { overwrite = false } = {}) {
    if (target.exists && !overwrite) throw new Error('Destination already exists');
    fs.renameSync(this.path, target.path);
    this.path = target.path;
  }
}

class Directory extends Entry {
  create({ intermediates = false, idempotent = false } = {}) {
    if (this.exists && !idempotent) throw new Error('Destination already exists');
    if (!this.exists) fs.mkdirSync(this.path, { recursive: intermediates });
  }
  list() {
    return fs.readdirSync(this.path).map((name) => new File(this, name));
  }
}

const Paths = {
  get document() {
    return new Directory({ path: disk.folder('Documents') });
  },
  get cache() {
    return new Directory({ path: disk.folder('Caches') });
  },
};

module.exports = { File, Directory, Paths };
