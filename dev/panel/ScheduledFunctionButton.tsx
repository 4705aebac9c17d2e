import { useState } from 'react';

import { FUNCTIONS_REGION } from '@abstract/callables/constants';
import { Button } from '@shared/ui/Button';
import { showToast } from '@shared/ui/showToast';

import { createEmulatorSettings } from '../firebase/createEmulatorSettings';
import {
  DEVELOPMENT_PROJECT_ID,
  RUN_SCHEDULED_JOBS_CALLABLE,
} from '../functions/src/constants';

/** Uses the callable HTTP protocol, which leaves the app's SDK uninitialized. */
async function runScheduledJobs(): Promise<void> {
  const { host, functionsPort } = createEmulatorSettings().emulators;
  const response = await fetch(
    `http://${host}:${functionsPort}/${DEVELOPMENT_PROJECT_ID}/${FUNCTIONS_REGION}/${RUN_SCHEDULED_JOBS_CALLABLE}`,
    {
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      body: JSON.stringify({ data: null }),
    },
  );
  if (!response.ok) {
    throw new Error(
      `${RUN_SCHEDULED_JOBS_CALLABLE} returned status ${response.status}`,
    );
  }
}

export function ScheduledFunctionButton() {
  const [isRunning, setIsRunning] = useState(false);

  async function runFunction() {
    setIsRunning(true);
    try {
      await runScheduledJobs();
      showToast({ message: 'The scheduled function finished.' });
    } catch (error) {
      showToast({ tone: 'error', message: String(error) });
    }
    setIsRunning(false);
  }

  return (
    <Button
      variant="secondary"
      label="Run scheduled function"
      isLoading={isRunning}
      onPress={() => void runFunction()}
    />
  );
}
