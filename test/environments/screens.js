const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');

module.exports = require('./withNodeTypedArrays')(ReactNativeEnvironment);
