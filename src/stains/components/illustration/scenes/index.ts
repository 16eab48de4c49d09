import type { Technique } from '@/stains/interfaces/codes.interface';
import type { Scene } from '../scene.interface';
import { BAGGED_HAND_SCENE, BARE_HAND_BLOT_SCENE, BARE_HAND_SPONGE_SCENE } from './away';
import { INSPECT_SCENE, READ_LABEL_SCENE, SPOT_TEST_SCENE } from './checking';
import { AIR_DRY_SCENE, DRY_FLAT_SCENE, FAN_DRY_SCENE, TUMBLE_DRY_SCENE } from './drying';
import { BRUSH_SCENE, SHAKE_SCENE, TAPE_SCENE, VACUUM_SCENE } from './particle-removal';
import { BLOT_SCENE, ERASE_SCENE, SCRAPE_SCENE, SHAVE_SCENE } from './removal';
import { LEAVE_SCENE, PROTECT_SCENE, SEPARATE_SCENE, VENTILATE_SCENE } from './safety';
import {
  ABSORB_SCENE,
  APPLY_SCENE,
  FREEZE_SCENE,
  MIST_SCENE,
  SPONGE_SCENE,
  WEIGHTED_TOWELS_SCENE,
} from './treatment';
import { HAND_WASH_SCENE, MACHINE_WASH_SCENE, RINSE_SCENE, SOAK_SCENE } from './washing';

export const SCENES: Record<Technique, Scene> = {
  absorb: ABSORB_SCENE,
  air_dry: AIR_DRY_SCENE,
  apply: APPLY_SCENE,
  blot: BLOT_SCENE,
  brush: BRUSH_SCENE,
  dry_flat: DRY_FLAT_SCENE,
  erase: ERASE_SCENE,
  fan_dry: FAN_DRY_SCENE,
  freeze: FREEZE_SCENE,
  hand_wash: HAND_WASH_SCENE,
  inspect: INSPECT_SCENE,
  leave: LEAVE_SCENE,
  machine_wash: MACHINE_WASH_SCENE,
  mist: MIST_SCENE,
  protect: PROTECT_SCENE,
  read_label: READ_LABEL_SCENE,
  rinse: RINSE_SCENE,
  scrape: SCRAPE_SCENE,
  separate: SEPARATE_SCENE,
  shake: SHAKE_SCENE,
  shave: SHAVE_SCENE,
  soak: SOAK_SCENE,
  sponge: SPONGE_SCENE,
  spot_test: SPOT_TEST_SCENE,
  tape: TAPE_SCENE,
  tumble_dry: TUMBLE_DRY_SCENE,
  vacuum: VACUUM_SCENE,
  ventilate: VENTILATE_SCENE,
  weighted_towels: WEIGHTED_TOWELS_SCENE,
};

/** Replaces the scenes of away advice that show rubber gloves. */
export const AWAY_SCENES: Record<Technique, Scene> = {
  ...SCENES,
  blot: BARE_HAND_BLOT_SCENE,
  protect: BAGGED_HAND_SCENE,
  sponge: BARE_HAND_SPONGE_SCENE,
};
