// Metro's default, stated because jest-expo's iOS and Android presets look for it here.
module.exports = { presets: ['babel-preset-expo'] };
