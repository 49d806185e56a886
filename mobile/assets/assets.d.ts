// Metro turns an imported asset into a handle that expo-font, expo-audio and Image accept.
declare module '*.ttf' {
  const asset: number;
  export default asset;
}

declare module '*.wav' {
  const asset: number;
  export default asset;
}

declare module '*.png' {
  const asset: number;
  export default asset;
}
