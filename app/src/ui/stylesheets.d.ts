// Metro bundles a stylesheet that a .web file imports.
declare module '*.css';
