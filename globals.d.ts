declare module '*.ttf' {
  const assetModule: number;
  export default assetModule;
}

/** The pack builder generates this module. */
declare module '*/freePackAssets' {
  const assetModules: Record<string, number | string>;
  export default assetModules;
}
