import { BlockOtRoomScreen } from '@/features/ot/screens/BlockOtRoomScreen';
import { withPermission } from '@/features/shell/components/withPermission';

export default withPermission('change_bed_status', BlockOtRoomScreen);
