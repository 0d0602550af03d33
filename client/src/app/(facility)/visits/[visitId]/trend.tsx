import { withPermission } from '@/features/shell/components/withPermission';
import { TrendScreen } from '@/features/vitals/screens/TrendScreen';

export default withPermission('read_chart', TrendScreen);
