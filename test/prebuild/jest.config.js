module.exports = { rootDir: '../..', roots: ['<rootDir>/test/prebuild'], testTimeout: 180_000 };
