const { getDefaultConfig } = require("expo/metro-config");

const config = getDefaultConfig(__dirname);

// The web build inlines the app config, and Metro's cache would keep one with an earlier map key.
config.cacheVersion += process.env.NHIP_MAPS_KEY ?? "";

module.exports = config;
