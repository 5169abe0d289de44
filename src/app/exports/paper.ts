import type { System } from '../../device/system';
import { paperOfRegion, type Paper } from '../../lib/sheet';
import type { RootState } from '../core/store';
import { selectSettings } from '../settings/settingsSlice';

/** The paper that the user last chose, and at first that of the phone's region. */
export function selectPaper(state: RootState, system: System): Paper {
  return selectSettings(state).paper ?? paperOfRegion(system.locale().regionCode);
}
