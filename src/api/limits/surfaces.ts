export const SURFACES = ['tarmac', 'gravel', 'rock', 'sand', 'mud', 'snow'] as const;
export type Surface = (typeof SURFACES)[number];

export interface SurfaceCondition {
  surface: Surface;
  /** Position of the wet toggle. Sand and snow ignore it but keep it for the next surface. */
  wet: boolean;
}
