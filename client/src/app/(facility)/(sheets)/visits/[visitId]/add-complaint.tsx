import { AddComplaintScreen } from '@/features/chart/screens/AddComplaintScreen';
import { withPermission } from '@/features/shell/components/withPermission';

export default withPermission('write_chart', AddComplaintScreen);
