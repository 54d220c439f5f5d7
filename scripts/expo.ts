import { spawn } from 'node:child_process';
import { once } from 'node:events';

/** Runs Expo's command line, which then contacts none of Expo's services. */
export async function runExpo(commandLine: string[]): Promise<void> {
  const expo = spawn(process.execPath, [require.resolve('expo/bin/cli'), ...commandLine], {
    stdio: 'inherit',
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
  const [exitCode] = await once(expo, 'exit');
  if (exitCode !== 0) throw new Error(`expo ${commandLine.join(' ')} failed`);
}
