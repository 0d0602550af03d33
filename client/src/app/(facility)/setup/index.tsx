import { SetupScreen } from '@/features/setup/screens/SetupScreen';
import { withPermission } from '@/features/shell/components/withPermission';

export default withPermission('manage_setup', SetupScreen);
