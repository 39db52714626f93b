// Metro resolves an asset import to a module id that expo-asset understands.
declare module '*.jsondata' {
  const moduleId: number;
  export default moduleId;
}
declare module '*.jpg' {
  const moduleId: number;
  export default moduleId;
}
declare module '*.png' {
  const moduleId: number;
  export default moduleId;
}
