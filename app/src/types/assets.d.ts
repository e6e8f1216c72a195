declare module '*.woff2' {
  const url: string;
  export default url;
}

declare module '*.ttf' {
  const source: string | number;
  export default source;
}

declare module '*.png' {
  const source: import('react-native').ImageSourcePropType;
  export default source;
}
