const { readFileSync } = require('node:fs');

const { default: Sequencer } = require('@jest/test-sequencer');

function launchesApp({ path }) {
  return /\blaunch(App|From)\(/.test(readFileSync(path, 'utf8'));
}

/**
 * Workers that start on the app together would each compile all of it. So one goes ahead and fills
 * the cache, while the other has the small files.
 */
module.exports = class OneGoesAhead extends Sequencer {
  sort(tests) {
    const screens = super.sort(tests.filter(launchesApp));

    return [...screens.splice(0, 1), ...tests.filter((test) => !launchesApp(test)), ...screens];
  }
};
