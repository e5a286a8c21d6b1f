module.exports = { rootDir: '../..', roots: ['<rootDir>/test/bundles'], testTimeout: 900_000 };
