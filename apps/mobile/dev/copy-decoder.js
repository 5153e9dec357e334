// Copies the QR decoder that expo-camera uses in a browser to the preview's static files.
const { cpSync } = require('node:fs');
const path = require('node:path');

cpSync(
  require.resolve('zxing-wasm/reader/zxing_reader.wasm'),
  path.join(__dirname, 'public/zxing_reader.wasm'),
);
