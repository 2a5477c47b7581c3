const { nodeProject } = require('../support/jestProjects');

module.exports = { ...nodeProject('server'), testTimeout: 120_000 };
