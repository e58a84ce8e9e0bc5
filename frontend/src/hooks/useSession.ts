import { useStore } from 'zustand';
import { useRuntime } from '@/services/runtime';
import type { SessionState } from '@/services/sessionStore';

export function useSession<Selected>(select: (state: SessionState) => Selected): Selected {
  return useStore(useRuntime().session, select);
}

export function useIsSignedIn(): boolean {
  return useSession((state) => state.token !== null);
}
