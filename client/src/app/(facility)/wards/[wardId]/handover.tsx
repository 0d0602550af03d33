import { HandoverScreen } from '@/features/rounds/screens/HandoverScreen';
import { withPermission } from '@/features/shell/components/withPermission';

export default withPermission('read_chart', HandoverScreen);
