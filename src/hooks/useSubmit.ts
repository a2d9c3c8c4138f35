import { useRef, useState } from 'react';

export interface Submission {
  /** Runs `task` unless one is running already, so that a double tap saves once. */
  submitTask(task: () => Promise<void>): Promise<void>;
  isSubmitting: boolean;
  /** Why the last task failed, or null. */
  error: unknown;
}

export function useSubmit(): Submission {
  const isRunningRef = useRef(false);
  const [isSubmitting, setIsSubmitting] = useState(false);
  const [error, setError] = useState<unknown>(null);

  async function submitTask(task: () => Promise<void>): Promise<void> {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setIsSubmitting(true);
    setError(null);
    try {
      await task();
    } catch (taskError) {
      setError(taskError);
    }
    isRunningRef.current = false;
    setIsSubmitting(false);
  }

  return { submitTask, isSubmitting, error };
}
