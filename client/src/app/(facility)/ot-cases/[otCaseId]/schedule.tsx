import { ScheduleOtCaseScreen } from '@/features/ot/screens/ScheduleOtCaseScreen';
import { withPermission } from '@/features/shell/components/withPermission';

export default withPermission('schedule_ot_cases', ScheduleOtCaseScreen);
