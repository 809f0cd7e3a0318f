// moment ships no declarations for its locales.
declare module 'moment/locale/es';
