// An imported asset is its absolute path, which the test services read from disk.
module.exports = {
  process: (_source, filePath) => ({ code: `module.exports = ${JSON.stringify(filePath)};` }),
};
