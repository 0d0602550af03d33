import { FacilityDetailsScreen } from '@/features/setup/screens/FacilityDetailsScreen';
import { withPermission } from '@/features/shell/components/withPermission';

export default withPermission('manage_setup', FacilityDetailsScreen);
