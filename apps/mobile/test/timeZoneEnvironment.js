const { TestEnvironment } = require('jest-environment-node');

/** Adds the global `setTimeZone`. A test's own `process.env` is a copy that does not affect Date. */
module.exports = class TimeZoneEnvironment extends TestEnvironment {
  async setup() {
    await super.setup();
    this.global.setTimeZone = (timeZone) => {
      process.env.TZ = timeZone;
    };
    this.global.setTimeZone('UTC');
  }

  handleTestEvent(event) {
    if (event.name === 'test_done') this.global.setTimeZone('UTC');
  }
};
