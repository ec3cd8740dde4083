// The source of react-native-qrcode-skia's generate-matrix imports this untyped package.
declare module 'qrcode';
