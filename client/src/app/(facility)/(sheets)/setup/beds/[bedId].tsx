import { EditBedScreen } from '@/features/setup/screens/EditBedScreen';
import { withPermission } from '@/features/shell/components/withPermission';

export default withPermission('manage_setup', EditBedScreen);
