import { OtRoomsScreen } from '@/features/ot/screens/OtRoomsScreen';
import { withPermission } from '@/features/shell/components/withPermission';

export default withPermission('manage_setup', OtRoomsScreen);
