import { WardsScreen } from '@/features/setup/screens/WardsScreen';
import { withPermission } from '@/features/shell/components/withPermission';

export default withPermission('manage_setup', WardsScreen);
