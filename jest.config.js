const { nodeProject, phoneProject } = require('./test/support/jestProjects');

module.exports = {
  testTimeout: 120_000,
  maxWorkers: '100%',
  projects: [nodeProject('logic'), phoneProject('ios'), phoneProject('android')],
};
