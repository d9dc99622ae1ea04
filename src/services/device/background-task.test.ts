import { registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

import { backgroundTask } from './background-task';

jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 'success', Failed: 'failed' },
  registerTaskAsync: jest.fn(),
}));
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));

const runDefinedTask = () => (defineTask as jest.Mock).mock.lastCall[1]();

it('defines the task before the bundle has finished loading', () => {
  void backgroundTask.registerTask(async () => {});

  expect(defineTask).toHaveBeenCalledWith('background-sync', expect.any(Function));
});

it('asks for a run every 15 minutes', async () => {
  await backgroundTask.registerTask(async () => {});

  expect(registerTaskAsync).toHaveBeenCalledWith('background-sync', { minimumInterval: 15 });
});

it('reports a completed run to the system', async () => {
  await backgroundTask.registerTask(async () => {});

  expect(await runDefinedTask()).toBe('success');
});

it('reports a failed run to the system', async () => {
  await backgroundTask.registerTask(() => Promise.reject(new Error('offline')));

  expect(await runDefinedTask()).toBe('failed');
});
