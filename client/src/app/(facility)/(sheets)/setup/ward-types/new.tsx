import { AddWardTypeScreen } from '@/features/setup/screens/AddWardTypeScreen';
import { withPermission } from '@/features/shell/components/withPermission';

export default withPermission('manage_setup', AddWardTypeScreen);
