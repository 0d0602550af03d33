import { WardBedsScreen } from '@/features/setup/screens/WardBedsScreen';
import { withPermission } from '@/features/shell/components/withPermission';

export default withPermission('manage_setup', WardBedsScreen);
