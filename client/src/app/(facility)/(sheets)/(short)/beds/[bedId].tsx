import { BedActionsScreen } from '@/features/beds/screens/BedActionsScreen';
import { withPermission } from '@/features/shell/components/withPermission';

export default withPermission('change_bed_status', BedActionsScreen);
