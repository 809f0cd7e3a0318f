// moment ships no declarations for its locales.
declare module 'moment/locale/es';

declare module '*.png' {
  const asset: number;
  export default asset;
}
