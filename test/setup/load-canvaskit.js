const initializeCanvasKit = require('canvaskit-wasm/bin/full/canvaskit');
const { TextDecoder } = require('node:util');

// CanvasKit needs a UTF-16 decoder, which Expo's TextDecoder lacks. The app's own code still runs on Expo's.
module.exports = async () => {
  const ExpoTextDecoder = global.TextDecoder;
  global.TextDecoder = TextDecoder;
  global.CanvasKit = await initializeCanvasKit();
  global.TextDecoder = ExpoTextDecoder;
};
