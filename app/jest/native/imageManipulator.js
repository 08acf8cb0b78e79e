// Here a picture is a file that reads "4000x3000". A saved one has JPEG's markers around how it was made.
const { randomUUID } = require('node:crypto');
const { File, Paths } = require('./fileSystem');

function manipulate(uri) {
  let resized;
  const context = {
    release() {},
    resize: (size) => ((resized = size), context),
    async renderAsync() {
      const [, width, height] =
        Buffer.from(await new File(uri).bytes())
          .toString()
          .match(/^(\d+)x(\d+)$/) ?? [];
      if (!width) throw new Error('Could not load the image');
      const size = resized ?? { width: Number(width), height: Number(height) };
      return { ...size, release() {}, saveAsync: async (options) => save({ ...size, ...options }) };
    },
  };
  return context;
}

function save({ width, height, format, compress }) {
  const file = new File(Paths.cache, `${randomUUID()}.jpg`);
  file.write(Buffer.from(`\xff\xd8\xff${width}x${height} ${format} ${compress}\xff\xd9`, 'latin1'));
  return { uri: file.uri };
}

module.exports = { ImageManipulator: { manipulate }, SaveFormat: { JPEG: 'jpeg' } };
