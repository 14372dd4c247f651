module.exports = {
  dependencies: {
    // Autolinking leaves this library out on Android unless its folder is named, and importing it
    // then crashes (microsoft/onnxruntime#29004).
    'onnxruntime-react-native': { platforms: { android: { sourceDir: 'android' } } },
  },
};
