import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';
import { expect, it, vi } from 'vitest';
import { createBackground } from '../../src/services/background';

vi.mock('expo-task-manager', () => ({ defineTask: vi.fn() }));
vi.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 1, Failed: 2 },
  registerTaskAsync: vi.fn(async () => undefined),
}));

function register(work) {
  createBackground().register(work);
  const [name, run] = defineTask.mock.lastCall;
  return { name, run };
}

it('defines the task at once, then asks for it hourly', async () => {
  const work = vi.fn();
  const { name, run } = register(work);
  expect(registerTaskAsync).toHaveBeenCalledWith(name, { minimumInterval: 60 });
  expect(defineTask).toHaveBeenCalledBefore(registerTaskAsync);
  expect(work).not.toHaveBeenCalled();
  expect(await run()).toBe(BackgroundTaskResult.Success);
  expect(work).toHaveBeenCalledOnce();
});

it('tells the system when the work fails', async () => {
  const { run } = register(() => Promise.reject(new Error('disk full')));
  expect(await run()).toBe(BackgroundTaskResult.Failed);
});

it('only warns when the system refuses the task', async () => {
  const warn = vi.spyOn(console, 'warn').mockImplementation(() => undefined);
  registerTaskAsync.mockRejectedValueOnce(new Error('restricted'));
  register(vi.fn());
  await vi.waitFor(() => expect(warn).toHaveBeenCalledOnce());
});
