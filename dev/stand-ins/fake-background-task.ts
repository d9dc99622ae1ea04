import type { BackgroundTask } from '@/services/device/background-task';

/** Never runs the task. */
export class FakeBackgroundTask implements BackgroundTask {
  async registerTask() {}
}
