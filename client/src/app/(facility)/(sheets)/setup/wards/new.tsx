import { AddWardScreen } from '@/features/setup/screens/AddWardScreen';
import { withPermission } from '@/features/shell/components/withPermission';

export default withPermission('manage_setup', AddWardScreen);
