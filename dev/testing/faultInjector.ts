/** `failure` rejects one call. `termination` also rejects every later one, so no cleanup runs. */
export type FaultMode = 'failure' | 'termination';

export interface FaultInjector {
  /** Wraps the methods of `service`, and those of the readers, writers and connections it opens. */
  wrapService<Service extends object>(service: Service): Service;
  /** Counts calls from now on, and rejects the one with `callIndex`. */
  scheduleFault(callIndex: number, mode: FaultMode): void;
  hasInjectedFault(): boolean;
  /** Closes what the wrapped services opened, as the system does when a process ends. */
  closeResources(): Promise<void>;
}

export function createFaultInjector(): FaultInjector {
  const openResources: { close(): Promise<void> }[] = [];
  let remainingCallCount = Infinity;
  let faultMode: FaultMode = 'failure';

  function countCall(methodName: string): void {
    remainingCallCount -= 1;
    const isFaulty = faultMode === 'failure' ? remainingCallCount === -1 : remainingCallCount < 0;
    if (isFaulty) throw new Error(`injected ${faultMode} in ${methodName}`);
  }

  function wrapService<Service extends object>(service: Service): Service {
    const entries = Object.entries(service).map(([name, member]) => {
      // Methods that only build a URI are synchronous and cannot fail.
      if (typeof member !== 'function' || name.endsWith('Uri')) return [name, member];
      async function callMethod(...parameters: unknown[]): Promise<unknown> {
        countCall(name);
        const result = await member(...parameters);
        if (!name.startsWith('open')) return result;
        openResources.push(result);
        return wrapService(result);
      }
      return [name, callMethod];
    });
    return Object.fromEntries(entries);
  }

  return {
    wrapService,
    scheduleFault(callIndex, mode) {
      remainingCallCount = callIndex;
      faultMode = mode;
    },
    hasInjectedFault: () => remainingCallCount < 0,
    async closeResources() {
      for (const resource of openResources.splice(0)) await resource.close();
    },
  };
}
