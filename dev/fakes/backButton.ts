import type { BackButtonService } from '~/services/backButton';

export interface FakeBackButton extends BackButtonService {
  pressButton(): void;
}

export function createFakeBackButton(): FakeBackButton {
  const listeners = new Set<() => void>();
  return {
    subscribe(onPress) {
      listeners.add(onPress);
      return () => listeners.delete(onPress);
    },
    pressButton: () => [...listeners].at(-1)?.(),
  };
}
