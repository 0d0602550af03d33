import { EditOtRoomScreen } from '@/features/ot/screens/EditOtRoomScreen';
import { withPermission } from '@/features/shell/components/withPermission';

export default withPermission('manage_setup', EditOtRoomScreen);
