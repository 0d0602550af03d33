import { EditWardTypeScreen } from '@/features/setup/screens/EditWardTypeScreen';
import { withPermission } from '@/features/shell/components/withPermission';

export default withPermission('manage_setup', EditWardTypeScreen);
