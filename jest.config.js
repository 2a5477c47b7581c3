const { nodeProject, phoneProject } = require('./test/support/jestProjects');

module.exports = {
  testTimeout: 60_000,
  projects: [nodeProject('logic'), phoneProject('ios'), phoneProject('android')],
};
