import { assertPermission, type Session } from '../../core/profiles/session';
import type { DeviceSettings } from '../../core/vault/deviceSettings';
import { updateDeviceSettings } from '../../state/deviceSettingsSlice';
import type { AppThunk } from '../../state/store';

type RateSettings = Pick<DeviceSettings, 'rateUrlTemplate' | 'isRateRefreshEnabled'>;

/** These device settings require `canEdit`, because they decide every profile's totals. */
export function updateRateSettings(
  session: Session,
  changes: Partial<RateSettings>,
): AppThunk<Promise<void>> {
  return async (dispatch) => {
    assertPermission(session, 'canEdit');
    await dispatch(updateDeviceSettings(changes));
  };
}
