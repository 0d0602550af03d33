import { withPermission } from '@/features/shell/components/withPermission';
import { StaffScreen } from '@/features/staff/screens/StaffScreen';

export default withPermission('manage_staff', StaffScreen);
