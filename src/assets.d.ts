// Metro resolves an imported asset to its numeric module id.
declare module '*.png' {
  const moduleId: number;
  export default moduleId;
}
declare module '*.jpg' {
  const moduleId: number;
  export default moduleId;
}
declare module '*.ttf' {
  const moduleId: number;
  export default moduleId;
}
declare module '*.db' {
  const moduleId: number;
  export default moduleId;
}
declare module '*.wasm' {
  const moduleId: number;
  export default moduleId;
}
