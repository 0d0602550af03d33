import { EditWardScreen } from '@/features/setup/screens/EditWardScreen';
import { withPermission } from '@/features/shell/components/withPermission';

export default withPermission('manage_setup', EditWardScreen);
