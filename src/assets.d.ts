// Metro resolves an imported asset to its numeric module id.
declare module '*.png' {
  const moduleId: number;
  export default moduleId;
}

declare module '*.md' {
  const moduleId: number;
  export default moduleId;
}

declare module '*.css';
