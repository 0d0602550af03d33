import { AddBedsScreen } from '@/features/setup/screens/AddBedsScreen';
import { withPermission } from '@/features/shell/components/withPermission';

export default withPermission('manage_setup', AddBedsScreen);
