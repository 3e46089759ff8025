// The default build requires Node modules, which Metro cannot resolve for a development build.
declare module 'sql.js/dist/sql-wasm-browser.js' {
  export { default } from 'sql.js';
}

declare module '*.wasm' {
  const assetModule: number;
  export default assetModule;
}
