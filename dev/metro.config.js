const { getDefaultConfig } = require('expo/metro-config');

const { transformer } = require('../apps/mobile/metro.config');

const config = getDefaultConfig(__dirname);
config.transformer.getTransformOptions = transformer.getTransformOptions;

module.exports = config;
