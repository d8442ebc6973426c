/** This module stays directly under src/, so that the path also resolves from dist/. */
export const ASSETS_URL = new URL('../assets/', import.meta.url);
