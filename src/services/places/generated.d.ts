// What `npm run atlas` writes, so that a fresh clone type-checks before it has run.
declare module '*/generated/atlas.db' {
  const assetId: number;
  export default assetId;
}

declare module '*/generated/atlas.json' {
  const stamp: { edition: number };
  export default stamp;
}
