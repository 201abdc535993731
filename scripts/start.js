const { installAndBuild } = require('./helpers/installAndBuild');

installAndBuild();
// In this process, so that a signal to stop reaches the server.
require('../api/src/cli');
