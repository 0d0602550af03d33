import { ReopenDischargeScreen } from '@/features/corrections/screens/ReopenDischargeScreen';
import { withPermission } from '@/features/shell/components/withPermission';

export default withPermission('correct_visits', ReopenDischargeScreen);
