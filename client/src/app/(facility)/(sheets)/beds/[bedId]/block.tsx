import { BlockBedScreen } from '@/features/beds/screens/BlockBedScreen';
import { withPermission } from '@/features/shell/components/withPermission';

export default withPermission('change_bed_status', BlockBedScreen);
