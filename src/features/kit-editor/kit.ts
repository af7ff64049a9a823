import type { ComponentType } from 'react';

import type { ExportPlan, PlanCheck } from '@/features/export/export-plan';
import type { Template } from '@/features/templates/template';
import type { Size } from '@/rendering/geometry';
import type { MeasureText } from '@/rendering/image-renderer';
import type { LoadableStore } from '@/services/storage/persisted-store';

/** A job that cannot be exported yet. */
interface MissingPlan {
  plan: null;
  /** Absent when the job has no input, which the editor's empty state already says. */
  blockedReason?: string;
  /** The checks that do not depend on the missing input. */
  checks?: PlanCheck[];
}

export type PlanResult = { plan: ExportPlan } | MissingPlan;

/** What Home and the app's root need from a kit. */
export interface Kit {
  store: LoadableStore;
  Editor: ComponentType;
  /** Draws the user's artwork, or sample art before there is any. */
  TileArtwork: ComponentType<{ size: Size }>;
  /** Describes the job's input in a few words; null when it has none. */
  useInputSummary(): string | null;
  /** Builds the plan of the saved job. */
  createPlan(templates: Template[], measureText: MeasureText): PlanResult;
}
