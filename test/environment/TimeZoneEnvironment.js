const { TestEnvironment } = require('jest-environment-node');

const INITIAL_TIME_ZONE = Intl.DateTimeFormat().resolvedOptions().timeZone;

/** Adds the global `setTimeZone`. A test cannot set TZ itself, because Jest gives it a copy of process.env. */
module.exports = class TimeZoneEnvironment extends TestEnvironment {
  async setup() {
    await super.setup();
    this.global.setTimeZone = (timeZone) => {
      process.env.TZ = timeZone;
    };
  }

  handleTestEvent(event) {
    if (event.name === 'test_done') process.env.TZ = INITIAL_TIME_ZONE;
  }
};
