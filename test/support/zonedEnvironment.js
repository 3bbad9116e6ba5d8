const { TestEnvironment } = require('jest-environment-node');

// Tests get a copy of process.env, so only the environment can change the real time zone.
module.exports = class ZonedEnvironment extends TestEnvironment {
  async setup() {
    await super.setup();
    this.global.setTimeZone = (zone) => {
      process.env.TZ = zone;
    };
    this.global.setTimeZone('Asia/Seoul');
  }

  handleTestEvent(event) {
    if (event.name === 'test_done') this.global.setTimeZone('Asia/Seoul');
  }
};
