import { AddOtRoomScreen } from '@/features/ot/screens/AddOtRoomScreen';
import { withPermission } from '@/features/shell/components/withPermission';

export default withPermission('manage_setup', AddOtRoomScreen);
