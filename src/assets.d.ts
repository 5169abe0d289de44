// Metro turns an imported asset into the number that it is registered under.
declare module '*.ttf' {
  const asset: number;
  export default asset;
}
