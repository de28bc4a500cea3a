const { getDefaultConfig } = require('expo/metro-config');

/** The bundler configuration of both entries. */
module.exports = function createMetroConfig(projectRoot) {
  const config = getDefaultConfig(projectRoot);
  // `pack` is the free pack's files and `wasm` is SQLite for the browser.
  config.resolver.assetExts.push('pack', 'wasm');
  // The pack builder's cache holds tens of thousands of clips.
  config.resolver.blockList = [config.resolver.blockList, /content[\\/]\.cache[\\/]/].flat();
  // Inline requires defer each module until its first use, which shortens the launch.
  config.transformer.getTransformOptions = async () => ({
    transform: { experimentalImportSupport: true, inlineRequires: true },
  });
  return config;
};
