import { fileURLToPath } from 'node:url';

// This file and the bundles in dist/ lie equally deep, so one relative path serves both.
export const MIGRATIONS_DIR = fileURLToPath(new URL('../migrations', import.meta.url));
export const ASSETS_DIR = fileURLToPath(new URL('../assets', import.meta.url));
