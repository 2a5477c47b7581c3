const { nodeProject, phoneProject } = require('./test/support/jestProjects');

module.exports = {
  testTimeout: 120_000,
  maxWorkers: '100%',
  // A worker left to grow takes longer to free its heap than Jest waits for it to exit.
  workerIdleMemoryLimit: '400MB',
  projects: [nodeProject('logic'), phoneProject('ios'), phoneProject('android')],
};
