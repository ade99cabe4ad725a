import type { PlayerField, SinBin, TeamEventType } from '@domain/match/types';

/** A step of the Live Match sheet. `at` is the time of the first tap. */
export type LiveStep =
  | { kind: 'team'; type: TeamEventType; at: number }
  | { kind: 'player'; seq: number; field: PlayerField }
  | { kind: 'stoppage'; seq: number }
  | { kind: 'periodEnd'; at: number }
  | { kind: 'earlyReturn'; sinBin: SinBin }
  | { kind: 'undo' | 'options' | 'clock' | 'finish' };
