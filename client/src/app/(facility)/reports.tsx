import { ReportsScreen } from '@/features/reports/screens/ReportsScreen';
import { withPermission } from '@/features/shell/components/withPermission';

export default withPermission('view_reports', ReportsScreen);
