import { FacilitySettingsScreen } from '@/features/setup/screens/FacilitySettingsScreen';
import { withPermission } from '@/features/shell/components/withPermission';

export default withPermission('manage_setup', FacilitySettingsScreen);
