import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import type { DriveSession } from '../../api/drives/DriveSession';
import type { LiveDisplay } from '../../api/drives/liveDisplay';

/** Renders the caller only when a field of the selected slice changes. */
export function useDisplay<Slice>(
  session: DriveSession,
  selector: (display: LiveDisplay) => Slice,
): Slice {
  return useStore(session.display, useShallow(selector));
}
